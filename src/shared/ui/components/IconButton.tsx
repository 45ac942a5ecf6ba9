import type {ReactElement} from 'react';
import {IconButton as PaperIconButton} from 'react-native-paper';
import {createStyleHook, MIN_TOUCH_TARGET, type ColorToken} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  disabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const renderIcon = (): ReactElement => (
    <Icon name={icon} color={disabled ? 'outline' : color} />
  );
  return (
    <PaperIconButton
      icon={renderIcon}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createStyleHook(({radii}) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: 0,
    borderRadius: radii.full,
  },
}));
