const SMALL = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const STANDARD = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LARGE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

export interface Variant {
  name: string;
  phone: typeof STANDARD;
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
  /** Extends the viewport until nothing scrolls. */
  isFullLength?: boolean;
}

export const VARIANTS: Variant[] = [
  ...[SMALL, STANDARD, LARGE].flatMap(phone =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${phone.width}-${colorScheme}`,
      phone,
      colorScheme,
    })),
  ),
  { name: 'full-length', phone: STANDARD, isFullLength: true },
  { name: 'large-text', phone: STANDARD, fontScale: 2, isFullLength: true },
];
