import type {TextStyle} from 'react-native';

/** Each value is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'Fraunces-SemiBold',
} as const;

export const textVariants = {
  countdown: {fontFamily: fonts.display, fontSize: 68, lineHeight: 74},
  screenTitle: {fontFamily: fonts.display, fontSize: 30, lineHeight: 38},
  cardTitle: {fontFamily: fonts.display, fontSize: 21, lineHeight: 27},
  section: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 22},
  figure: {
    fontFamily: fonts.semiBold,
    fontSize: 22,
    lineHeight: 27,
    fontVariant: ['tabular-nums'],
  },
  button: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  control: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
