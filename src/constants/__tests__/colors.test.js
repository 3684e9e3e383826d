import {COLORS} from '../colors';

const MIN_AA_CONTRAST = 4.5;

const calculateLuminance = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...hexColors) => {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TONES = ['info', 'success', 'warning', 'danger', 'neutral'];
const TOKEN_PAIRS = [
  ['onFill', 'primary'],
  ['onFill', 'destructive'],
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...['text', 'textMuted', ...TONES].flatMap(token => [
    [token, 'surface'],
    [token, 'background'],
  ]),
];

describe.each(['light', 'dark'])('%s scheme', scheme => {
  test.each(TOKEN_PAIRS)(
    '%s on %s has AA contrast',
    (foreground, background) => {
      const colors = COLORS[scheme];

      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_AA_CONTRAST);
    },
  );
});
