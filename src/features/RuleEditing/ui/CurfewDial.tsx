import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {
  getCurfewDurationMin,
  parseTimeOfDay,
  type CurfewWindow,
} from '../../../entities/Rule';
import {useTimeFormat} from '../../../entities/Time/ui';
import {
  formatDuration,
  formatHour,
  MINUTE_MS,
  MINUTES_PER_DAY,
} from '../../../shared/lib/time';
import {Icon, Text, useAppTheme} from '../../../shared/ui';

const SIZE = 248;
const STROKE_WIDTH = 32;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TICK_RADIUS = 80;
const MARK_SIZE = 48;
/** Under this duration the two end icons would overlap. */
const MIN_ICON_DISTANCE_MIN = 45;

const HOURS = Array.from({length: 24}, (_, hour) => hour);
const LABELLED_HOURS = HOURS.filter(hour => hour % 6 === 0);
const TICK_HOURS = HOURS.filter(hour => hour % 6 !== 0);
/** Leaves room for the wider labels of a 12-hour clock. */
const SPARSE_TICK_HOURS = HOURS.filter(hour => [2, 3, 4].includes(hour % 6));

/** Midnight is at the top. */
function getPoint(minuteOfDay: number, radius: number): {x: number; y: number} {
  const angle = (2 * Math.PI * minuteOfDay) / MINUTES_PER_DAY;
  return {
    x: CENTER + radius * Math.sin(angle),
    y: CENTER - radius * Math.cos(angle),
  };
}

interface DialMarkProps {
  minuteOfDay: number;
  radius: number;
  children: ReactElement;
}

function DialMark({
  minuteOfDay,
  radius,
  children,
}: DialMarkProps): ReactElement {
  const {x, y} = getPoint(minuteOfDay, radius);
  const position = {left: x - MARK_SIZE / 2, top: y - MARK_SIZE / 2};
  return <View style={[styles.mark, position]}>{children}</View>;
}

/** Displays the window on a 24-hour dial. It takes no input. */
export function CurfewDial({curfew}: {curfew: CurfewWindow}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {is24HourFormat} = useTimeFormat();
  const startMin = parseTimeOfDay(curfew.start);
  const durationMin = getCurfewDurationMin(curfew);
  const iconDistanceMin = Math.min(durationMin, MINUTES_PER_DAY - durationMin);
  const isWholeHours = durationMin % 60 === 0;
  const ringProps = {
    cx: CENTER,
    cy: CENTER,
    r: RING_RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };

  return (
    <View accessible style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ringProps} stroke={colors.surfaceVariant} />
          <Circle
            {...ringProps}
            stroke={colors.curfew}
            strokeLinecap="round"
            strokeDasharray={[
              (CIRCUMFERENCE * durationMin) / MINUTES_PER_DAY,
              CIRCUMFERENCE,
            ]}
            transform={`rotate(${
              (360 * startMin) / MINUTES_PER_DAY - 90
            } ${CENTER} ${CENTER})`}
          />
          {(is24HourFormat ? TICK_HOURS : SPARSE_TICK_HOURS).map(hour => {
            const {x, y} = getPoint(hour * 60, TICK_RADIUS);
            return (
              <Circle key={hour} cx={x} cy={y} r={1} fill={colors.outline} />
            );
          })}
        </Svg>
        {LABELLED_HOURS.map(hour => (
          <DialMark
            key={hour}
            minuteOfDay={hour * 60}
            radius={is24HourFormat ? 76 : 72}>
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              allowFontScaling={false}>
              {formatHour(hour, is24HourFormat)}
            </Text>
          </DialMark>
        ))}
        <DialMark minuteOfDay={startMin} radius={RING_RADIUS}>
          <Icon name="moon-waning-crescent" size={18} color="onCurfew" />
        </DialMark>
        {iconDistanceMin >= MIN_ICON_DISTANCE_MIN && (
          <DialMark minuteOfDay={startMin + durationMin} radius={RING_RADIUS}>
            <Icon name="white-balance-sunny" size={18} color="onCurfew" />
          </DialMark>
        )}
      </View>
      <Text
        variant={isWholeHours ? 'displaySmall' : 'titleMedium'}
        allowFontScaling={false}>
        {formatDuration(durationMin * MINUTE_MS)}
      </Text>
      <Text color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        {t('rules.curfew.blocked')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
  mark: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
  },
});
