import { PALETTE } from '../../constants/palette';
import { darkTheme, lightTheme, mediaTheme, summaryTheme } from '../../styles/themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TEXT_TONES = ['text', 'textSecondary', 'textTertiary', 'danger', 'warning'];
const SURFACES = ['background', 'surface', 'mutedSurface'];
const RECORD_COLORS = Object.values(PALETTE).map(({ light }) => light);

function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendColor(hexColorWithAlpha, backdropColor) {
  const [red, green, blue, alpha] = parseColor(hexColorWithAlpha);
  return parseColor(backdropColor).map(
    (channel, index) => [red, green, blue][index] * alpha + channel * (1 - alpha),
  );
}

function getLuminance(color) {
  const [red, green, blue] = (typeof color === 'string' ? parseColor(color) : color).map(
    (channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4),
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the `[foreground, background]` pairs whose WCAG contrast is below `minContrast`. */
function listFailingPairs(pairs, minContrast) {
  return pairs.filter((pair) => {
    const [darker, lighter] = pair.map(getLuminance).sort((first, second) => first - second);
    return (lighter + 0.05) / (darker + 0.05) < minContrast;
  });
}

describe.each(Object.entries({ lightTheme, darkTheme, mediaTheme }))(
  '%s',
  (_, { colors, getAccent, getTileColor }) => {
    test('text meets WCAG AA on every surface', () => {
      const pairs = TEXT_TONES.flatMap((tone) =>
        SURFACES.map((surface) => [colors[tone], colors[surface]]),
      );

      expect(listFailingPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
    });

    test('text meets WCAG AA on filled controls', () => {
      const pairs = [
        [colors.onPrimary, colors.primary],
        [colors.danger, colors.dangerFill],
        [colors.warning, colors.warningFill],
      ];

      expect(listFailingPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
    });

    test('text meets WCAG AA on the summary card', () => {
      const pairs = TEXT_TONES.map((tone) => [summaryTheme.colors[tone], colors.summaryCard]);

      expect(listFailingPairs(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
    });

    test('control borders meet WCAG AA', () => {
      const pairs = SURFACES.map((surface) => [colors.controlBorder, colors[surface]]);

      expect(listFailingPairs(pairs, MIN_GRAPHIC_CONTRAST)).toEqual([]);
    });

    test('icons and check marks meet WCAG AA in every record colour', () => {
      const pairs = RECORD_COLORS.flatMap((color) => [
        [getAccent(color), blendColor(getTileColor(color), colors.surface)],
        [getAccent(color), colors.mutedSurface],
        [colors.onPrimary, getAccent(color)],
        [summaryTheme.getAccent(color), colors.summaryCard],
      ]);

      expect(listFailingPairs(pairs, MIN_GRAPHIC_CONTRAST)).toEqual([]);
    });
  },
);
