import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook, tones, useAppTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isRound = false,
}: IconTileProps): ReactElement {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const {container, onContainer} = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        {width: size, height: size, backgroundColor: colors[container]},
      ]}>
      <Icon name={icon} size={Math.round(size / 2)} color={onContainer} />
    </View>
  );
}

const useStyles = createStyleHook(({radii}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  round: {borderRadius: radii.full},
}));
