import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  getCurfewDurationMin,
  parseTimeOfDay,
  type CurfewWindow,
} from '../../../entities/Rule';
import {useTimeFormat} from '../../../entities/Time/ui';
import {formatHour, MINUTES_PER_DAY} from '../../../shared/lib/time';
import {createStyleHook, Text} from '../../../shared/ui';

const NOON_MIN = MINUTES_PER_DAY / 2;
const SCALE_INTERVAL_HOURS = 6;
const LABEL_ALIGNMENTS = [
  'left',
  'center',
  'center',
  'center',
  'right',
] as const;

function toPercentOfDay(minutes: number): `${number}%` {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

/** A 24-hour bar. It runs from noon to noon for a window that crosses midnight, to keep that in one piece. */
export function CurfewBar({curfew}: {curfew: CurfewWindow}): ReactElement {
  const styles = useStyles();
  const {is24HourFormat} = useTimeFormat();
  const startMin = parseTimeOfDay(curfew.start);
  const durationMin = getCurfewDurationMin(curfew);
  const originMin = startMin + durationMin > MINUTES_PER_DAY ? NOON_MIN : 0;
  const offsetMin = (startMin - originMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const width = toPercentOfDay(durationMin);

  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        {/* The track clips both copies; the second shows the part that wraps around. */}
        {[offsetMin, offsetMin - MINUTES_PER_DAY].map(leftMin => (
          <View
            key={leftMin}
            style={[styles.segment, {left: toPercentOfDay(leftMin), width}]}
          />
        ))}
      </View>
      <View style={styles.scale}>
        {LABEL_ALIGNMENTS.map((align, step) => (
          <Text
            key={step}
            variant="bodySmall"
            color="onSurfaceVariant"
            allowFontScaling={false}
            align={align}
            style={align === 'center' ? styles.innerLabel : styles.edgeLabel}>
            {formatHour(
              originMin / 60 + step * SCALE_INTERVAL_HOURS,
              is24HourFormat,
            )}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  bar: {gap: spacing.xs},
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.full,
    backgroundColor: colors.curfew,
  },
  scale: {flexDirection: 'row'},
  edgeLabel: {flex: 1},
  innerLabel: {flex: 2},
}));
