import {useId, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {darkColors, radii} from '../../../shared/ui';
import {ItemArt, type ItemArtId} from '../../../shared/ui/art';

interface ItemTileProps {
  itemId: ItemArtId;
  /** Sets the tile's size. */
  style: StyleProp<ViewStyle>;
}

/** An arm or a pet on a dusk gradient. Decorative. */
export function ItemTile({itemId, style}: ItemTileProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.tile, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
            <Stop offset={0} stopColor={darkColors.nightGlow} />
            <Stop offset={1} stopColor={darkColors.duskViolet} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.art}>
        <ItemArt itemId={itemId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
  },
  art: {width: '92%', maxHeight: '92%', aspectRatio: 1},
});
