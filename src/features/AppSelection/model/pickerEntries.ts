import type {LaunchableApp} from '../../../shared/device';

/** The use of each app, by package name, in milliseconds. */
export type UsageTotals = ReadonlyMap<string, number>;

export interface PickerEntry {
  app: LaunchableApp;
  /** Null when the usage is unknown. */
  usedMs: number | null;
  normalizedLabel: string;
}

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Removes letter case, accents, spaces and apostrophes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s'’]/g, '')
    .replace(/[^ -~]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

// On Android, Hermes calls into Java for each localeCompare, which is slow for 1,000 labels.
function compareLabels(first: PickerEntry, second: PickerEntry): number {
  if (first.normalizedLabel === second.normalizedLabel) {
    return 0;
  }
  return first.normalizedLabel < second.normalizedLabel ? -1 : 1;
}

/** Sorts by use, then by label. With no `usageTotals`, sorts by label alone. */
export function createPickerEntries(
  apps: readonly LaunchableApp[],
  usageTotals: UsageTotals | null,
): PickerEntry[] {
  return apps
    .map(app => ({
      app,
      usedMs: usageTotals && (usageTotals.get(app.packageName) ?? 0),
      normalizedLabel: normalizeText(app.label),
    }))
    .sort((a, b) => (b.usedMs ?? 0) - (a.usedMs ?? 0) || compareLabels(a, b));
}

export function filterPickerEntries(
  entries: readonly PickerEntry[],
  query: string,
): PickerEntry[] {
  const normalizedQuery = normalizeText(query);
  return entries.filter(entry =>
    entry.normalizedLabel.includes(normalizedQuery),
  );
}
