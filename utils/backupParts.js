import { getKeyRunId } from './historyKeys';

const MAX_PART_SIZE = 2_000_000_000;
// A photo is two ZIP entries, and a ZIP file without extensions holds 65,534.
const MAX_PART_PHOTO_COUNT = 25_000;
const ZIP_OVERHEAD_PER_PHOTO = 400;

/**
 * Splits `historyKeys` into consecutive ranges that each fit in one backup file.
 * Returns `[{ activeRuns, historyKeys, byteCount }]`; the first part has the runs in progress.
 */
export function planBackupParts({ activeRuns, historyKeys, photoUsageByRun, baseSize, runSize }) {
  const createPart = () => ({
    activeRuns: [],
    historyKeys: [],
    byteCount: baseSize,
    photoCount: 0,
  });
  const parts = [createPart()];

  function measureRun(runId) {
    const { photoCount = 0, byteCount = 0 } = photoUsageByRun.get(runId) ?? {};
    return { photoCount, byteCount: runSize + byteCount + photoCount * ZIP_OVERHEAD_PER_PHOTO };
  }

  function addUsage(part, usage) {
    part.byteCount += usage.byteCount;
    part.photoCount += usage.photoCount;
  }

  for (const run of activeRuns) {
    parts[0].activeRuns.push(run);
    addUsage(parts[0], measureRun(run.id));
  }
  for (const historyKey of historyKeys) {
    const usage = measureRun(getKeyRunId(historyKey));
    const { byteCount, photoCount } = parts.at(-1);
    if (
      byteCount + usage.byteCount > MAX_PART_SIZE ||
      photoCount + usage.photoCount > MAX_PART_PHOTO_COUNT
    ) {
      parts.push(createPart());
    }
    parts.at(-1).historyKeys.push(historyKey);
    addUsage(parts.at(-1), usage);
  }
  return parts;
}
