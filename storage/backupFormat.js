// docs/backup-format.md describes the layout and these limits.

export const BACKUP_FORMAT = 'listalma-backup';
export const BACKUP_VERSION = 1;

export const MANIFEST_NAME = 'manifest.json';
export const COLLECTIONS_NAME = 'collections.json';
export const RUNS_PER_FILE = 50;

export const MAX_JSON_SIZE = 16_000_000;
export const MAX_PHOTO_SIZE = 16_000_000;
export const MAX_CONTENT_SIZE = 4_000_000_000;

export function getRunFileName(fileIndex) {
  return `runs/${String(fileIndex + 1).padStart(5, '0')}.json`;
}

export function getPhotoFileName(filePath) {
  return `photos/${filePath}`;
}
