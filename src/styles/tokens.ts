import type {TextStyle} from 'react-native';

export {colors, type ColorName} from '../../domain/colors';

/** One family per weight. Each name is the font file's PostScript name. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  figure: 'BarlowCondensed-SemiBold',
} as const;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number = 0,
): TextStyle {
  return {fontFamily, fontSize, lineHeight, letterSpacing};
}

export const textStyles = {
  hero: createTextStyle(fonts.bold, 28, 34, -0.6),
  title: createTextStyle(fonts.bold, 22, 28, -0.4),
  heading: createTextStyle(fonts.semiBold, 17, 22, -0.2),
  lead: createTextStyle(fonts.regular, 17, 24, -0.2),
  body: createTextStyle(fonts.regular, 15, 22, -0.1),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 22, -0.1),
  meta: createTextStyle(fonts.regular, 13, 18),
  metaStrong: createTextStyle(fonts.semiBold, 13, 18),
  caption: createTextStyle(fonts.regular, 12, 16),
  captionStrong: createTextStyle(fonts.semiBold, 12, 16),
  label: createTextStyle(fonts.regular, 11, 14),
  labelStrong: createTextStyle(fonts.semiBold, 11, 14),
  kickOff: createTextStyle(fonts.figure, 72, 76),
  figure: createTextStyle(fonts.figure, 28, 30),
  smallFigure: createTextStyle(fonts.figure, 20, 24),
};

export type TextVariant = keyof typeof textStyles;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  tag: 6,
  control: 8,
  card: 12,
  sheet: 20,
  round: 999,
} as const;

export const sizes = {
  hairline: 1,
  outline: 1.5,
  underline: 2,
  tick: 20,
  tag: 24,
  chip: 34,
  touchTarget: 44,
  header: 48,
  control: 52,
  tabBar: 54,
  row: 58,
} as const;

export const iconSizes = {
  small: 14,
  inline: 16,
  row: 20,
  bar: 24,
  large: 32,
} as const;

export const avatarSizes = {
  small: 32,
  feed: 36,
  row: 44,
  large: 48,
  profile: 72,
} as const;

export const opacities = {pressed: 0.6, disabled: 0.4} as const;
