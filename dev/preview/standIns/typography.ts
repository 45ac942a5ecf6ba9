import {createContext, createElement, useContext} from 'react';
import {StyleSheet, Text, TextInput, type TextProps} from 'react-native';
import {displaySettings} from '../displaySettings';
import {useObservable} from '../observable';
import {mapComponentProps} from './mapComponentProps';

type TypographyProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier' | 'style' | 'children'
>;

const DEFAULT_FONT_SIZE = 14;
const SYSTEM_FONT_FAMILIES = ['System', 'sans-serif', 'sans-serif-medium'];

/** The enclosing `Text`'s scale, which nested text inherits. Null outside text. */
const ParentScaleContext = createContext<number | null>(null);

function useFontScale(props: TypographyProps): number {
  const {fontScale} = useObservable(displaySettings);
  const parentScale = useContext(ParentScaleContext);
  if (props.allowFontScaling === false) {
    return 1;
  }
  return props.maxFontSizeMultiplier
    ? Math.min(fontScale, props.maxFontSizeMultiplier)
    : (parentScale ?? fontScale);
}

function useScaledFontProps<Props extends TypographyProps>(
  props: Props,
): Props {
  const scale = useFontScale(props);
  const isNested = useContext(ParentScaleContext) !== null;
  const {
    fontFamily = isNested ? undefined : 'System',
    fontSize = isNested ? undefined : DEFAULT_FONT_SIZE,
    lineHeight,
  } = StyleSheet.flatten(props.style) ?? {};
  const isSystemFont = SYSTEM_FONT_FAMILIES.includes(fontFamily ?? '');
  const phoneStyle = {
    fontFamily: isSystemFont ? 'Roboto' : fontFamily,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, phoneStyle]};
}

function useTextProps(props: TextProps): TextProps {
  const value = useFontScale(props);
  return {
    ...useScaledFontProps(props),
    children: createElement(ParentScaleContext, {value}, props.children),
  };
}

/** Applies Android's system font and font scale. The scale is linear, as on Android 13. */
export function installTypography(): void {
  mapComponentProps(Text, useTextProps);
  mapComponentProps(TextInput, useScaledFontProps);
}
