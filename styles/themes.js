import { PALETTE } from '../constants/palette';
import { darkColors, fontFamilies, lightColors, mediaColors, summaryColors } from './tokens';

const DARK_ACCENTS = new Map(Object.values(PALETTE).map(({ light, dark }) => [light, dark]));
// Hexadecimal alpha: 12% in the light theme and 16% in the dark theme.
const TILE_ALPHA = { light: '1F', dark: '29' };

function createTheme(colors, isDark) {
  /** Returns the variant of a record's stored colour for this theme. */
  const getAccent = (color) => (isDark ? (DARK_ACCENTS.get(color) ?? color) : color);
  const getTileColor = (color) => getAccent(color) + TILE_ALPHA[isDark ? 'dark' : 'light'];
  const navigationFont = { fontFamily: fontFamilies.bold, fontWeight: 'normal' };

  return {
    colors,
    isDark,
    getAccent,
    getTileColor,
    paper: {
      dark: isDark,
      colors: {
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        background: colors.background,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.mutedSurface,
        backdrop: colors.backdrop,
        shadow: 'transparent',
        elevation: { level0: 'transparent', level1: colors.surface },
      },
    },
    navigation: {
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: {
        regular: navigationFont,
        medium: navigationFont,
        bold: navigationFont,
        heavy: navigationFont,
      },
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
export const summaryTheme = createTheme(summaryColors, true);
export const mediaTheme = createTheme(mediaColors, true);
