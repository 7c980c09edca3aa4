// Three layers: primitive values, semantic colours for each theme, and component sizes.

const neutral = {
  0: '#FFFFFF',
  50: '#FAFAFA',
  100: '#F5F5F5',
  200: '#E5E5E5',
  300: '#D4D4D4',
  400: '#A3A3A3',
  450: '#8A8A8A',
  500: '#737373',
  550: '#666666',
  600: '#525252',
  700: '#404040',
  750: '#2E2E2E',
  800: '#262626',
  900: '#171717',
  950: '#0A0A0A',
  1000: '#000000',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 };

export const radii = { thumbnail: 8, control: 12, card: 16, pill: 999 };

export const fontFamilies = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

export const lightColors = {
  background: neutral[0],
  surface: neutral[0],
  mutedSurface: neutral[100],
  border: neutral[200],
  controlBorder: neutral[450],
  text: neutral[950],
  textSecondary: neutral[600],
  textTertiary: neutral[550],
  primary: neutral[950],
  onPrimary: neutral[0],
  summaryCard: neutral[950],
  danger: '#B91C1C',
  dangerFill: '#FEF2F2',
  warning: '#92400E',
  warningFill: '#FFFBEB',
  backdrop: 'rgba(0, 0, 0, 0.35)',
  // A middle grey shows on black and on white controls.
  pressed: 'rgba(128, 128, 128, 0.22)',
};

export const darkColors = {
  ...lightColors,
  background: neutral[950],
  surface: neutral[900],
  mutedSurface: neutral[800],
  border: neutral[750],
  controlBorder: neutral[500],
  text: neutral[50],
  textSecondary: neutral[300],
  textTertiary: neutral[400],
  primary: neutral[50],
  onPrimary: neutral[950],
  summaryCard: neutral[800],
  danger: '#F87171',
  dangerFill: '#2A1215',
  warning: '#FCD34D',
  warningFill: '#2A2008',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

// The content of the summary card and of toasts, and the camera and photo screens.
export const summaryColors = { ...darkColors, border: neutral[700] };
export const mediaColors = { ...darkColors, background: neutral[1000] };

export const typography = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  header: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  itemTitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

// Heights are minimums, because text scales and wraps.
export const sizes = {
  gutter: spacing.lg,
  touchTarget: 44,
  button: 52,
  row: 56,
  header: 56,
  maxContentWidth: 640,
};

export const durations = { checkMark: 200, progress: 250, fade: 180 };

export const shadows = { lifted: '0px 6px 16px rgba(0, 0, 0, 0.18)' };

// Bars and fixed grids keep a bounded size, as the system's own do. All other text scales freely.
export const MAX_BAR_FONT_SCALE = 1.35;
