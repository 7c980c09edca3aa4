import { getPhotoRunId, isThumbnailPath } from '../utils/photoPaths';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

/** Calls `visitFile({ path, size })` for each photo file of the months up to `lastMonth`. */
export async function visitPhotoFiles(photoFiles, visitFile, lastMonth = '9999-12') {
  const months = (await photoFiles.listMonths()).filter((month) => month <= lastMonth);
  for (const month of months) {
    (await photoFiles.listFiles(month)).forEach(visitFile);
    await yieldToEventLoop();
  }
}

/** Resolves to a Map from run id to `{ photoCount, byteCount }`. Thumbnails add only bytes. */
export async function measurePhotosByRun(photoFiles) {
  const usageByRun = new Map();
  await visitPhotoFiles(photoFiles, ({ path, size }) => {
    const runId = getPhotoRunId(path);
    const { photoCount, byteCount } = usageByRun.get(runId) ?? { photoCount: 0, byteCount: 0 };
    usageByRun.set(runId, {
      photoCount: photoCount + (isThumbnailPath(path) ? 0 : 1),
      byteCount: byteCount + size,
    });
  });
  return usageByRun;
}
