import type { TextStyle } from 'react-native';

/** The PostScript names of the files in `assets/fonts`. */
export const FONTS = {
  titleBold: 'Sora-Bold',
  titleSemiBold: 'Sora-SemiBold',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  mono: 'SplineSansMono-Medium',
};

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.titleBold, fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.titleSemiBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.titleSemiBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  subheading: {
    fontFamily: FONTS.titleSemiBold,
    fontSize: 15,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  amountLarge: { fontFamily: FONTS.mono, fontSize: 32, lineHeight: 40, letterSpacing: -1.4 },
  amountMedium: { fontFamily: FONTS.mono, fontSize: 21, lineHeight: 28, letterSpacing: -1 },
  amount: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 22, letterSpacing: -0.6 },
  amountSmall: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.5 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Caps the system's text scaling where two columns would no longer fit a small phone. */
export const MAX_FONT_SCALE = 1.6;
