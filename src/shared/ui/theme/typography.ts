// Android synthesises a bold face for a font asset that is given a fontWeight, so this has none.
const serif = {fontFamily: 'Fraunces-SemiBold'} as const;
// With a fontFamily, React Native rounds a weight below 700 to regular, so the name selects the face.
const medium = {fontFamily: 'sans-serif-medium', fontWeight: '500'} as const;
const regular = {fontFamily: 'sans-serif', fontWeight: '400'} as const;

export const typography = {
  displayLarge: {...serif, fontSize: 56, lineHeight: 64},
  displaySmall: {...serif, fontSize: 40, lineHeight: 48},
  headlineMedium: {...serif, fontSize: 30, lineHeight: 36},
  titleLarge: {...serif, fontSize: 22, lineHeight: 28},
  titleMedium: {...serif, fontSize: 18, lineHeight: 24},
  titleSmall: {...medium, fontSize: 16, lineHeight: 24},
  labelLarge: {...medium, fontSize: 14, lineHeight: 20},
  labelMedium: {...medium, fontSize: 12, lineHeight: 16},
  bodyLarge: {...regular, fontSize: 16, lineHeight: 24},
  bodyMedium: {...regular, fontSize: 14, lineHeight: 20},
  bodySmall: {...regular, fontSize: 12, lineHeight: 16},
} as const;

export type TextVariant = keyof typeof typography;
