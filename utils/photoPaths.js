import { toLocalDate, toMonth } from './dates';
import { createId, ID_LENGTH, ID_PATTERN } from './identifiers';

// <month>/<runId>-<photoId>.jpg, relative to the photo directory: the iOS container path changes
// on app update. Month directories keep each listing short; the run id names the owning record.

const MONTH_LENGTH = 7;
const EXTENSION = '.jpg';
const THUMBNAIL_SUFFIX = '-thumbnail.jpg';

export const PHOTO_PATH_PATTERN = new RegExp(`^\\d{4}-\\d{2}/${ID_PATTERN}-${ID_PATTERN}\\.jpg$`);

export function createPhotoPath(runId, currentTimeMs) {
  return `${toMonth(toLocalDate(currentTimeMs, 0))}/${runId}-${createId()}${EXTENSION}`;
}

export function getPhotoRunId(path) {
  return path.slice(MONTH_LENGTH + 1, MONTH_LENGTH + 1 + ID_LENGTH);
}

export function getThumbnailPath(photoPath) {
  return photoPath.replace(EXTENSION, THUMBNAIL_SUFFIX);
}

export function isThumbnailPath(path) {
  return path.endsWith(THUMBNAIL_SUFFIX);
}

/** Returns the paths of both files of a photo. */
export function listFilePaths(photoPath) {
  return [photoPath, getThumbnailPath(photoPath)];
}
