import {Animated} from 'react-native';

/** A browser has no native driver, and react-native-web warns when Paper asks for it. */
export function installAnimated(): void {
  const {spring, timing} = Animated;
  Object.assign(Animated, {
    spring: (value, config) =>
      spring(value, {...config, useNativeDriver: false}),
    timing: (value, config) =>
      timing(value, {...config, useNativeDriver: false}),
  } satisfies Partial<typeof Animated>);
}
