import { TONE_VARIANTS } from '../colors';
import { darkTheme, lightTheme } from '../useTheme';

/** WCAG 2 relative luminance of "#RRGGBB". */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'muted', 'primary', 'success', 'warning', 'danger'].flatMap(
    foreground =>
      ['page', 'surface', 'inset', 'tint'].map(background => [
        foreground,
        background,
      ]),
  ),
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['onCutTile', 'cutTile'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(
      getContrastRatio(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TONE_VARIANTS)('the %s tone reaches 4.5:1', name => {
    expect(
      getContrastRatio(tones[name].foreground, tones[name].background),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TONE_VARIANTS)('a count on a %s marker reaches 4.5:1', name => {
    expect(
      getContrastRatio(colors.surface, tones[name].foreground),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test('a control border reaches 3:1', () => {
    expect(
      getContrastRatio(colors.border, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
