export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// 1 is Sunday and 7 is Saturday, as in expo-notifications and expo-localization.
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WEEKDAY_PRESETS = {
  everyDay: ALL_WEEKDAYS,
  workdays: [2, 3, 4, 5, 6],
  weekend: [1, 7],
};
