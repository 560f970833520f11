import { COLORS } from './colors';

const TEXT_COLORS = ['text', 'textMuted', 'neutral', 'accent', 'positive', 'negative', 'warning'];
const SURFACE_COLORS = ['background', 'card', 'insetSurface', 'summaryCard', 'selectedSurface'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
  ['positive', 'positiveTint'],
  ['negative', 'negativeTint'],
  ['warning', 'warningTint'],
  ['text', 'warningTint'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  it.each(COLOR_PAIRS)('gives %s on %s a contrast ratio of at least 4.5', (text, surface) => {
    const colors = COLORS[scheme];

    expect(calculateContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
