import type {TextStyle} from 'react-native';

export const spacing = {none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export type SpacingName = keyof typeof spacing;

export const radii = {input: 12, card: 16, bubble: 18, dialog: 20, sheet: 24, full: 999} as const;

export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 300;

export const MAX_FONT_SCALE = 2;

/** Font scale limit for text in a container that cannot grow, such as the header. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Each weight is its own family, because Android resolves bundled fonts by file name. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  figure: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3},
  header: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1},
  button: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20},
  title: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 20},
  label: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
