import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import {useAppTheme, type ColorToken} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: hidden from screen readers, so the text beside it carries the meaning. */
export function Icon({
  name,
  size = 24,
  color = 'onSurfaceVariant',
}: IconProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
