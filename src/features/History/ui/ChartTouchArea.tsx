import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

interface ChartTouchAreaProps {
  columnCount: number;
  onSelect: (columnIndex: number) => void;
}

/** Covers its parent, and selects the column under a tap or a drag. One column is too narrow to be a target. */
export function ChartTouchArea({
  columnCount,
  onSelect,
}: ChartTouchAreaProps): ReactElement {
  // Not zero, because selectColumn divides by it.
  const [width, setWidth] = useState(1);

  function selectColumn({nativeEvent}: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX / width) * columnCount);
    if (index >= 0 && index < columnCount) {
      onSelect(index);
    }
  }

  return (
    <View
      testID="chart-touch-area"
      style={StyleSheet.absoluteFill}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectColumn}
      onResponderRelease={selectColumn}
    />
  );
}
