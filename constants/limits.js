// Text lengths count Unicode code points.
export const MAX_SCENARIO_NAME_LENGTH = 60;
export const MAX_ACTION_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PASTE_LENGTH = 100_000;

// These counts keep each stored collection below the 2 MB that Android can read.
export const MAX_SCENARIO_COUNT = 200;
export const MAX_ACTIONS_PER_SCENARIO = 200;
export const MAX_ACTION_COUNT = 3000;
export const MAX_REMINDERS_PER_SCENARIO = 10;

export const MAX_INTERVAL_DAYS = 365;
export const MAX_REQUESTS_PER_REMINDER = 30;
export const SNOOZE_MINUTES = 15;

export const PHOTO_LONG_EDGE = 1600;
export const THUMBNAIL_LONG_EDGE = 320;
export const JPEG_QUALITY = 0.7;
export const CAMERA_ASPECT_RATIO = 3 / 4;
