// docs/storage.md describes each key. History keys are in utils/historyKeys.js.

export const SETTINGS_KEY = 'settings';
export const COLLECTION_KEYS = ['scenarios', 'actions', 'reminders'];
export const RESET_MARKER_KEY = 'resetInProgress';

export const ACTIVE_RUN_PREFIX = 'activeRun:';
export const PENDING_PHOTO_PREFIX = 'pendingPhoto:';
export const QUARANTINE_PREFIX = 'unreadable:';

export function getActiveRunKey(scenarioId) {
  return `${ACTIVE_RUN_PREFIX}${scenarioId}`;
}

export function getPendingPhotoKey(photoPath) {
  return `${PENDING_PHOTO_PREFIX}${photoPath}`;
}

/** Returns the part after `prefix` of each of `keys` that starts with it. */
export function listKeySuffixes(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
