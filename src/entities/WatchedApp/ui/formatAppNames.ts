import {i18n} from '../../../shared/config/i18n';

const MAX_NAME_COUNT = 3;

/** "Clips", "Clips, Chat and Game" or "Clips, Chat and 4 other apps". */
export function formatAppNames(labels: readonly string[]): string {
  const namedCount = MAX_NAME_COUNT - 1;
  const items =
    labels.length > MAX_NAME_COUNT
      ? [
          ...labels.slice(0, namedCount),
          i18n.t('rules.otherApps', {count: labels.length - namedCount}),
        ]
      : labels;
  const first = items.slice(0, -1).join(', ');
  const last = items[items.length - 1] ?? '';
  return items.length > 1 ? i18n.t('rules.pair', {first, last}) : last;
}
