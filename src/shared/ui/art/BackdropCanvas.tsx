import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import Svg from 'react-native-svg';

/** In dp. */
export interface CanvasSize {
  width: number;
  height: number;
}

/** Not zero, because the drawings divide by it. */
const UNMEASURED_SIZE: CanvasSize = {width: 1, height: 1};

interface BackdropCanvasProps {
  /** Returns SVG elements, whose user unit is 1 dp. */
  children: (size: CanvasSize) => ReactNode;
}

/**
 * A decorative Svg that fills its parent. It is never larger than the parent,
 * because Android allocates a bitmap of the Svg's full size, visible or not.
 */
export function BackdropCanvas({children}: BackdropCanvasProps): ReactElement {
  const [size, setSize] = useState(UNMEASURED_SIZE);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // Svg truncates fractional sizes, which would leave a gap at the edge.
    const width = Math.ceil(layout.width);
    const height = Math.ceil(layout.height);
    const hasChanged = width !== size.width || height !== size.height;
    if (hasChanged && width > 0 && height > 0) {
      setSize({width, height});
    }
  }

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.canvas]}
      onLayout={handleLayout}>
      <Svg width={size.width} height={size.height}>
        {children(size)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {overflow: 'hidden', pointerEvents: 'none'},
});
