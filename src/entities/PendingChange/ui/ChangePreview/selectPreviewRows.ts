import {i18n} from '../../../../shared/config/i18n';
import {formatCommitmentDelay} from '../../../Settings/ui';
import type {TimeFormat} from '../../../Time/ui';
import {formatAppNames} from '../../../WatchedApp/ui';
import type {CommitmentState} from '../../model/applyDueChanges';
import type {AppRuleEdit} from '../../model/applyRuleEdits';
import {describeAppEdit, type AppEditDescription} from './describeAppEdit';

export interface PreviewRow {
  kind: 'block' | 'immediate' | 'delayed' | 'cancelled' | 'noEffect';
  title: string;
  lines: string[];
}

export interface PreviewOptions {
  timeFormat: TimeFormat;
  /** The only line of the "Applies now" row when nothing waits. */
  summary?: string;
}

function formatNames(apps: AppEditDescription[]): string {
  return formatAppNames(apps.map(app => app.appLabel));
}

/** Lists each distinct line once, and names its apps unless it holds for all of them. */
function mergeLines(
  apps: AppEditDescription[],
  getLines: (app: AppEditDescription) => string[],
): string[] {
  return [...new Set(apps.flatMap(getLines))].map(line => {
    const affectedApps = apps.filter(app => getLines(app).includes(line));
    return affectedApps.length === apps.length
      ? line
      : i18n.t('rules.preview.forApps', {
          line,
          apps: formatNames(affectedApps),
        });
  });
}

function createBlockRow(apps: AppEditDescription[]): PreviewRow {
  const blockedApps = apps.filter(app => app.blockLines.length > 0);
  return {
    kind: 'block',
    title: i18n.t('rules.preview.blocks', {apps: formatNames(blockedApps)}),
    lines: mergeLines(blockedApps, app => app.blockLines),
  };
}

function createImmediateRow(
  apps: AppEditDescription[],
  delayHours: CommitmentState['settings']['commitmentDelayHours'],
): PreviewRow {
  const lines = mergeLines(apps, app => app.immediateLines);
  if (apps.some(app => app.isTightening)) {
    lines.push(
      i18n.t('rules.preview.undoDelay', {
        delay: formatCommitmentDelay(delayHours),
      }),
    );
  }
  return {kind: 'immediate', title: i18n.t('rules.preview.immediate'), lines};
}

/** One row for each effective time. */
function createDelayedRows(apps: AppEditDescription[]): PreviewRow[] {
  const titles = apps.flatMap(app => app.delayedLines.map(line => line.title));
  return [...new Set(titles)].map(title => ({
    kind: 'delayed',
    title,
    lines: mergeLines(apps, app =>
      app.delayedLines
        .filter(line => line.title === title)
        .map(line => line.text),
    ),
  }));
}

/** Describes what saving `edits` would do. The block warning comes first, since a long preview scrolls. */
export function selectPreviewRows(
  state: CommitmentState,
  edits: readonly AppRuleEdit[],
  {timeFormat, summary}: PreviewOptions,
): PreviewRow[] {
  const apps = edits.map(appEdit =>
    describeAppEdit(state, appEdit, {
      timeFormat,
      showsPreviousValues: edits.length === 1,
    }),
  );
  const cancelledRow: PreviewRow = {
    kind: 'cancelled',
    title: i18n.t('rules.preview.cancelled'),
    lines: mergeLines(apps, app => app.cancelledLines),
  };
  const rows = [
    createBlockRow(apps),
    createImmediateRow(apps, state.settings.commitmentDelayHours),
    ...createDelayedRows(apps),
    cancelledRow,
  ].filter(row => row.lines.length > 0);

  if (rows.length === 0) {
    return [
      {
        kind: 'noEffect',
        title: i18n.t('rules.preview.noEffect'),
        lines: [i18n.t('rules.preview.noEffectReason')],
      },
    ];
  }
  if (summary !== undefined && !rows.some(row => row.kind === 'delayed')) {
    return rows.map(row =>
      row.kind === 'immediate' ? {...row, lines: [summary]} : row,
    );
  }
  return rows;
}
