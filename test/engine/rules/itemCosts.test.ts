import {KEEP_ITEMS} from '../../../src/entities/KeepItem';
import {TestPhone} from './TestPhone';

describe('the Keep', () => {
  it.each([
    ['forge', [40, 60, 100, 140, 200, 260, 340, 420]],
    ['menagerie', [300, 1200]],
    ['hall', [40, 80, 120, 160, 220, 280, 340, 400, 480, 560]],
  ])('prices the %s items at %j', (section, expectedCosts) => {
    const items = KEEP_ITEMS.filter(item => item.section === section);
    expect(items.map(item => item.cost)).toEqual(expectedCosts);
  });

  it.each(['sun-shield', 'dragon'])(
    'sells %s before the cheaper items of its section',
    async itemId => {
      const phone = await TestPhone.startWithRule({}, {gold: 1200});
      await phone.performAction('buyItem', {itemId});
      expect(phone.snapshot.ownedItemIds).toEqual([itemId]);
    },
  );
});
