export const fonts = {
  display: "BricolageGrotesque-SemiBold",
  regular: "PretendardStd-Regular",
  medium: "PretendardStd-Medium",
  semiBold: "PretendardStd-SemiBold",
} as const;

export const textVariants = {
  numeral: {
    fontFamily: fonts.display,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -0.6,
  },
  screenTitle: {
    fontFamily: fonts.display,
    fontSize: 30,
    lineHeight: 35,
    letterSpacing: -0.4,
  },
  cardTitle: {
    fontFamily: fonts.display,
    fontSize: 22,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  header: { fontFamily: fonts.display, fontSize: 18, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.6;
