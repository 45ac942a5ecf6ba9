import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useLayout} from '../../../shared/ui';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`. Until its first layout, half the window's height. */
export function useMeasuredSize(): MeasuredSize {
  const {width, height} = useLayout();
  const [size, setSize] = useState({width, height: height / 2});
  return {
    ...size,
    onLayout: ({nativeEvent: {layout}}) =>
      setSize({width: layout.width, height: layout.height}),
  };
}
