export const SCHEMA_VERSION = 1;

export const LANGUAGE_OPTIONS = ['system', 'en', 'es'];
export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'];
// Days that photos are kept; null keeps them always.
export const PHOTO_RETENTION_OPTIONS = [null, 365, 30, 7];

export const DEFAULT_SETTINGS = {
  schemaVersion: SCHEMA_VERSION,
  language: 'system',
  appearance: 'system',
  onboardingSeen: false,
  photoRetentionDays: null,
  photoRetentionCheckedAt: null,
};
