import { darkColors, INK, lightColors } from './colors';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const NEUTRALS = ['background', 'surface', 'inset'];
const TINTS = ['primaryTint', 'secondaryTint', 'highlightTint', 'premiumTint'];

const TEXT_PAIRS = Object.entries({
  text: [...NEUTRALS, ...TINTS],
  textMuted: [...NEUTRALS, ...TINTS],
  primaryText: [...NEUTRALS, 'primaryTint'],
  secondaryText: [...NEUTRALS, 'secondaryTint'],
  premium: [...NEUTRALS, 'premiumTint'],
  danger: NEUTRALS,
  onFill: ['primary', 'secondary', 'premium', 'danger'],
  onHighlight: ['highlight'],
  onInk: ['ink'],
  onTabBar: ['tabBar'],
  highlight: ['tabBar'],
  onToast: ['toast'],
  toastAction: ['toast'],
}).flatMap(([foreground, fills]) => fills.map((fill) => [foreground, fill]));

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, fill) => {
    expect(calculateContrast(colors[foreground], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('has a contrast of 3 for a field border on %s', (fill) => {
    expect(calculateContrast(colors.border, colors[fill])).toBeGreaterThanOrEqual(3);
  });

  it.each(['background', 'surface'])('has a contrast of 3 for a button outline on %s', (fill) => {
    expect(calculateContrast(colors.controlOutline, colors[fill])).toBeGreaterThanOrEqual(3);
  });

  it.each(['primary', 'secondary'])('has a contrast of 3 for progress on %s', (fill) => {
    expect(calculateContrast(colors.progressOnFill, colors[fill])).toBeGreaterThanOrEqual(3);
  });

  it.each(['yellowTile', 'greenTile', 'orangeTile', 'purpleTile'])(
    'has a contrast of 3 for the illustration line on %s',
    (fill) => {
      expect(calculateContrast(INK, colors[fill])).toBeGreaterThanOrEqual(3);
    },
  );
});
