import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../../../shared/hooks';
import {getDate} from '../../../../shared/lib/time';
import {
  Callout,
  spacing,
  type IconName,
  type Tone,
} from '../../../../shared/ui';
import {useNow, useTimeFormat} from '../../../Time/ui';
import type {AppRuleEdit} from '../../model/applyRuleEdits';
import {selectPreviewRows, type PreviewRow} from './selectPreviewRows';

const APPEARANCES: Record<PreviewRow['kind'], {tone: Tone; icon: IconName}> = {
  block: {tone: 'error', icon: 'lock'},
  immediate: {tone: 'success', icon: 'lightning-bolt'},
  delayed: {tone: 'reward', icon: 'timer-sand'},
  cancelled: {tone: 'primary', icon: 'undo-variant'},
  noEffect: {tone: 'neutral', icon: 'equal'},
};

interface ChangePreviewProps {
  /** Each edit must be valid. */
  edits: readonly AppRuleEdit[];
  /** Keeps the rows as they are, so that they do not turn into "Nothing would change" as the save lands. */
  isSaving: boolean;
  /** Replaces the values and the delay when nothing waits, for a screen that already shows them. */
  summary?: string;
}

/** Says what saving `edits` would apply now, what would wait, and which apps it would block. */
export function ChangePreview({
  edits,
  isSaving,
  summary,
}: ChangePreviewProps): ReactElement {
  const timeFormat = useTimeFormat();
  // `state.time` is the time of the last engine run, which can be minutes old while a form is open.
  const nowAt = useNow();
  const localTime = timeFormat.calendar.toLocalTime(nowAt);
  const rows = useAppSelector(
    state => {
      const time = {...state.time, nowAt, localTime, date: getDate(localTime)};
      return selectPreviewRows({...state, time}, edits, {timeFormat, summary});
    },
    (previous, next) =>
      isSaving || JSON.stringify(previous) === JSON.stringify(next),
  );

  return (
    // Android would flatten this view, and drop its live region.
    <View collapsable={false} aria-live="polite" style={styles.rows}>
      {rows.map(({kind, title, lines}) => (
        <Callout
          key={title}
          title={title}
          lines={lines}
          {...APPEARANCES[kind]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({rows: {gap: spacing.sm}});
