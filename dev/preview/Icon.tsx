import type {ReactElement} from 'react';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export type IconName = keyof typeof glyphMap;

export function getGlyph(name: IconName): string {
  return String.fromCodePoint(glyphMap[name]);
}

export function Icon({name}: {name: IconName}): ReactElement {
  return (
    <span className="icon" aria-hidden>
      {getGlyph(name)}
    </span>
  );
}
