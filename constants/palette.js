// Records store the `light` value.
export const PALETTE = {
  blue: { light: '#2563EB', dark: '#60A5FA' },
  cyan: { light: '#0369A1', dark: '#38BDF8' },
  teal: { light: '#0F766E', dark: '#2DD4BF' },
  green: { light: '#15803D', dark: '#4ADE80' },
  olive: { light: '#4D7C0F', dark: '#A3E635' },
  amber: { light: '#A16207', dark: '#FBBF24' },
  orange: { light: '#C2410C', dark: '#FB923C' },
  red: { light: '#BE123C', dark: '#FB7185' },
  pink: { light: '#BE185D', dark: '#F472B6' },
  purple: { light: '#7E22CE', dark: '#C084FC' },
  indigo: { light: '#4F46E5', dark: '#818CF8' },
  slate: { light: '#475569', dark: '#94A3B8' },
};

export const DEFAULT_COLOR = PALETTE.blue.light;
