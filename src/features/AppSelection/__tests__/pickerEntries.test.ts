import {createPickerEntries, filterPickerEntries} from '../model/pickerEntries';

function createEntries(labels: string[], usage: Record<string, number> | null) {
  return createPickerEntries(
    labels.map(label => ({
      label,
      packageName: label,
      iconUri: null,
      role: 'other',
    })),
    usage && new Map(Object.entries(usage)),
  );
}

describe('createPickerEntries', () => {
  it('sorts by use, then by label', () => {
    const entries = createEntries(['Notes', 'Chat', 'Video'], {Video: 1});

    expect(entries.map(({app}) => app.label)).toEqual([
      'Video',
      'Chat',
      'Notes',
    ]);
  });

  it('sorts labels regardless of case and accents', () => {
    const entries = createEntries(['Zoo', 'Éclair', 'atlas', 'Forum'], null);

    expect(entries.map(({app}) => app.label)).toEqual([
      'atlas',
      'Éclair',
      'Forum',
      'Zoo',
    ]);
  });
});

describe('filterPickerEntries', () => {
  it.each([
    ['RUSH', 'Gem Rush'],
    ['  gem   rush ', 'Gem Rush'],
    ['gemrush', 'Gem Rush'],
    ['meteo', 'Météo'],
    ['météo', 'Meteo'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ["joe's", 'Joe’s Diner'],
    ['видео', 'Видео'],
    ['微信', '微信'],
    ['c++ (', 'C++ (beta)'],
  ])('matches the query "%s" to "%s"', (query, label) => {
    const entries = createEntries([label, 'Other'], null);

    const matches = filterPickerEntries(entries, query);

    expect(matches.map(({app}) => app.label)).toEqual([label]);
  });

  it('keeps every entry for a query of spaces', () => {
    const entries = createEntries(['Chat', 'Video'], null);

    expect(filterPickerEntries(entries, '  ')).toHaveLength(2);
  });
});
