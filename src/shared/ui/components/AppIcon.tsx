import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {createStyleHook} from '../theme';
import {Text} from './Text';

interface AppIconProps {
  uri: string | null;
  /** The app's name. Its initial is shown when `uri` is null or fails to load. */
  label: string;
  size?: number;
}

function getInitial(label: string): string {
  // Destructuring iterates code points, which keeps a surrogate pair whole.
  const [initial = ''] = label.trim();
  return initial.toUpperCase();
}

/** Decorative: the app's name is always written beside it. */
export function AppIcon({uri, label, size = 44}: AppIconProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasImage = uri !== null && uri !== failedUri;

  return (
    <View
      aria-hidden
      style={[
        styles.icon,
        !hasImage && styles.fallback,
        {width: size, height: size},
      ]}>
      {hasImage ? (
        <Image
          source={{uri}}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          variant="titleMedium"
          color="onPrimaryContainer"
          allowFontScaling={false}
          style={{fontSize: size / 2, lineHeight: size}}>
          {getInitial(label)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  fallback: {backgroundColor: colors.primaryContainer},
}));
