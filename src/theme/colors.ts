export const TONE_VARIANTS = [
  'neutral',
  'primary',
  'success',
  'warning',
  'danger',
  'violet',
  'teal',
] as const;
export type ToneVariant = (typeof TONE_VARIANTS)[number];

export interface Tone {
  foreground: string;
  background: string;
}

export const lightColors = {
  primary: '#1747E0',
  onPrimary: '#FFFFFF',
  tint: '#EEF2FF',
  /** The Home header card, which keeps its blue in both themes. */
  brand: '#1747E0',
  onBrand: '#FFFFFF',
  page: '#F1F3F6',
  surface: '#FFFFFF',
  /** A panel or track inside a surface. */
  inset: '#F1F3F6',
  text: '#14171C',
  muted: '#5B6472',
  divider: '#E3E6EB',
  border: '#858E9C',
  success: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  pressed: 'rgba(20, 23, 28, 0.12)',
  scrim: 'rgba(14, 17, 22, 0.5)',
  fullTile: '#C9D6FF',
  cutTile: '#FFDFA3',
  onCutTile: '#7A340A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#8FABFF',
  onPrimary: '#0E1116',
  tint: '#1D2747',
  brand: '#1747E0',
  onBrand: '#FFFFFF',
  page: '#0E1116',
  surface: '#171B22',
  inset: '#232934',
  text: '#F2F4F7',
  muted: '#A3ACBA',
  divider: '#2A303B',
  border: '#6B7585',
  success: '#6EE7A0',
  warning: '#FBC56B',
  danger: '#FCA5A5',
  pressed: 'rgba(242, 244, 247, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  fullTile: '#2F4178',
  cutTile: '#5C4216',
  onCutTile: '#FFDFA3',
};

export const lightTones: Record<ToneVariant, Tone> = {
  neutral: { foreground: lightColors.muted, background: lightColors.inset },
  primary: { foreground: lightColors.primary, background: lightColors.tint },
  success: { foreground: lightColors.success, background: '#E9F8EE' },
  warning: { foreground: lightColors.warning, background: '#FFF5E0' },
  danger: { foreground: lightColors.danger, background: '#FDEEEE' },
  violet: { foreground: '#6D28D9', background: '#F3EFFF' },
  teal: { foreground: '#0F6674', background: '#E5F6F8' },
};

export const darkTones: Record<ToneVariant, Tone> = {
  neutral: { foreground: darkColors.muted, background: darkColors.inset },
  primary: { foreground: darkColors.primary, background: darkColors.tint },
  success: { foreground: darkColors.success, background: '#12301F' },
  warning: { foreground: darkColors.warning, background: '#35270E' },
  danger: { foreground: darkColors.danger, background: '#3A1717' },
  violet: { foreground: '#C4B5FD', background: '#2A2148' },
  teal: { foreground: '#7DD8E6', background: '#0F2F35' },
};
