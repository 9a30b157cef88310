import { ACCENT_COLORS, DARK_COLORS, getAccentColors, LIGHT_COLORS, mixColors, TONE_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'positive', 'negative', 'warning'].flatMap((foreground) =>
    ['background', 'card'].map((background) => ({ foreground, background }))
  ),
  ...Object.values(TONE_COLORS),
  { foreground: 'text', background: 'thumb' },
  { foreground: 'onFill', background: 'primaryFill' },
  { foreground: 'onFill', background: 'negativeFill' },
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s colours', (scheme, colors) => {
  it('give every text and background pair a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ({ foreground, background }) => calculateContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST
    );

    expect(failingPairs).toEqual([]);
  });

  it('give accent text on its tint a contrast of at least 4.5', () => {
    const failingColors = ACCENT_COLORS.filter((color) => {
      const { tint, text } = getAccentColors(color, scheme === 'dark');
      const background = mixColors(colors.card, color, parseInt(tint.slice(7), 16) / 255);
      return calculateContrast(text, background) < MIN_TEXT_CONTRAST;
    });

    expect(failingColors).toEqual([]);
  });
});
