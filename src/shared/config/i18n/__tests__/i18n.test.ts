import {i18n} from '..';

describe('without Intl.PluralRules, as in Hermes', () => {
  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
  });

  it.each([
    [0, '0 attempts left'],
    [1, '1 attempt left'],
    [2, '2 attempts left'],
  ])('chooses the plural form for %i', (count, expected) => {
    expect(i18n.t('quest.attemptsLeft', {count})).toBe(expected);
  });
});
