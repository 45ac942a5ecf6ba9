import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CurfewWindow} from '../../../entities/Rule';
import {useTimeFormat} from '../../../entities/Time/ui';
import {useDevice} from '../../../shared/hooks';
import {
  Button,
  createStyleHook,
  InlineButton,
  Sheet,
  Text,
  Touchable,
  useLayout,
} from '../../../shared/ui';
import {CurfewDial} from './CurfewDial';
import {WeekdayPicker} from './WeekdayPicker';

/** In a shorter window the dial would push the times and the days out of sight. */
const MIN_HEIGHT_FOR_DIAL = 700;

interface CurfewSheetProps {
  initialCurfew: CurfewWindow;
  onDone: (curfew: CurfewWindow) => void;
  /** Omitted for a new curfew. */
  onDelete?: () => void;
  onDismiss: () => void;
}

export function CurfewSheet({
  initialCurfew,
  onDone,
  onDelete,
  onDismiss,
}: CurfewSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {timePicker} = useDevice();
  const {height, isLargeText} = useLayout();
  const {is24HourFormat, formatTimeOfDay} = useTimeFormat();
  const [curfew, setCurfew] = useState(initialCurfew);
  const labels = {
    start: t('rules.curfew.starts'),
    end: t(
      curfew.end <= curfew.start
        ? 'rules.curfew.endsNextDay'
        : 'rules.curfew.ends',
    ),
  };

  async function pickTime(edge: 'start' | 'end'): Promise<void> {
    const time = await timePicker.pickTime(curfew[edge], is24HourFormat);
    if (time !== null) {
      setCurfew(previous => ({...previous, [edge]: time}));
    }
  }

  return (
    <Sheet
      title={t('rules.curfew.title')}
      onDismiss={onDismiss}
      headerAction={
        onDelete && (
          <InlineButton
            label={t('rules.curfew.delete')}
            icon="trash-can-outline"
            variant="dangerText"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )
      }
      footer={
        <Button
          label={t('common.done')}
          disabled={curfew.days.length === 0}
          onPress={() => onDone(curfew)}
        />
      }>
      {height >= MIN_HEIGHT_FOR_DIAL && !isLargeText && (
        <CurfewDial curfew={curfew} />
      )}
      <View style={[styles.times, isLargeText && styles.stackedTimes]}>
        {(['start', 'end'] as const).map(edge => (
          <Touchable
            key={edge}
            onPress={() => pickTime(edge)}
            style={[styles.time, !isLargeText && styles.halfWidth]}>
            <Text color="onSurfaceVariant">{labels[edge]}</Text>
            <Text variant={is24HourFormat ? 'headlineMedium' : 'titleLarge'}>
              {formatTimeOfDay(curfew[edge])}
            </Text>
          </Touchable>
        ))}
      </View>
      <WeekdayPicker
        days={curfew.days}
        onChange={days => setCurfew(previous => ({...previous, days}))}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  deleteButton: {marginRight: -spacing.md},
  times: {flexDirection: 'row', gap: spacing.md},
  stackedTimes: {flexDirection: 'column'},
  time: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  halfWidth: {flex: 1},
}));
