import type {FC, ReactElement} from 'react';
import {G, type SvgProps} from 'react-native-svg';

/** An imported SVG file. */
export type Drawing = FC<SvgProps>;

interface LayerProps {
  drawing: Drawing;
  /** In the parent's user units. */
  width: number;
  height?: number;
  transform?: string;
}

/**
 * Nests a drawing in the parent Svg. Android allocates one bitmap per root Svg,
 * so nested layers cost one bitmap in total, where stacked views cost one each.
 */
export function Layer({
  drawing: Content,
  width,
  height = width,
  transform,
}: LayerProps): ReactElement {
  // The group also confines the nested viewBox and clip, which Android would apply to later siblings.
  return (
    <G transform={transform}>
      <Content width={width} height={height} />
    </G>
  );
}
