// One family per weight and no fontWeight: Android falls back to the system font at 700.
export const fontFamily = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const typography = {
  figure: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  menu: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  metaStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: {
    fontFamily: fontFamily.semibold,
    fontSize: 12,
    lineHeight: 16,
  },
  caption: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  badge: 6,
  smallCard: 12,
  control: 14,
  card: 16,
  modal: 20,
  pill: 999,
} as const;

/** Minimums, because system font scaling stays on. */
export const size = { touchTarget: 48, control: 52, bar: 56 } as const;

export const durationMs = {
  push: 250,
  sheetIn: 280,
  sheetOut: 220,
  dialog: 200,
} as const;

/** Only for what floats: the create button and the toast. */
export const floatingShadow = '0 4px 14px rgba(14, 17, 22, 0.18)';
