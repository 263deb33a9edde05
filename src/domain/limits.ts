export const LIMITS = {
  nameLength: 120,
  longTextLength: 10_000,
  amountMinor: 999_999_999,
  quantity: 1_000_000,
  quoteLineCount: 200,
  /** The layout search grows with the square of this count. */
  cutoutCount: 20,
  roomLengthM: 100,
} as const;
