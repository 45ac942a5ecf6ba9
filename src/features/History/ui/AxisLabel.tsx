import type {ReactElement} from 'react';
import {Text} from '../../../shared/ui';
import type {HistoryDay} from '../model';
import {MAX_LABEL_FONT_SCALE} from './chartLayout';
import {formatAxisLabel} from './formatDay';

interface AxisLabelProps {
  day: HistoryDay;
  /** A moment format. */
  pattern: string;
}

export function AxisLabel({day, pattern}: AxisLabelProps): ReactElement {
  return (
    <Text
      variant={day.isToday ? 'labelMedium' : 'bodySmall'}
      color={day.isToday ? 'onSurface' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
      {formatAxisLabel(day, pattern)}
    </Text>
  );
}
