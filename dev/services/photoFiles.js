import * as idb from 'idb-keyval';

import { JPEG_QUALITY, PHOTO_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '../../constants/limits';
import { getThumbnailPath } from '../../utils/photoPaths';

const database = idb.createStore('listalma-photos', 'photos');

function encodeJpeg(bitmap, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Photo files as blobs in IndexedDB. */
export async function createPhotoFiles(isStorageFull = false) {
  const files = new Map();

  function addFile(filePath, blob) {
    files.set(filePath, { blob, uri: URL.createObjectURL(blob) });
  }

  async function writeBlob(filePath, blob) {
    if (isStorageFull) throw new Error('No space is left with storage=full.');
    await idb.set(filePath, blob, database);
    addFile(filePath, blob);
  }

  (await idb.entries(database)).forEach(([filePath, blob]) => addFile(filePath, blob));

  return {
    async savePhoto(captureUri, photoPath) {
      const bitmap = await createImageBitmap(await (await fetch(captureUri)).blob());
      await writeBlob(photoPath, await encodeJpeg(bitmap, PHOTO_LONG_EDGE));
      await writeBlob(getThumbnailPath(photoPath), await encodeJpeg(bitmap, THUMBNAIL_LONG_EDGE));
    },
    getUri: (filePath) => files.get(filePath).uri,
    hasFile: (filePath) => files.has(filePath),
    readFile: async (filePath) => new Uint8Array(await files.get(filePath).blob.arrayBuffer()),
    writeFile: (filePath, bytes) => writeBlob(filePath, new Blob([bytes], { type: 'image/jpeg' })),
    async deleteFile(filePath) {
      await idb.del(filePath, database);
      files.delete(filePath);
    },
    listMonths: async () => [...new Set([...files.keys()].map((path) => path.split('/')[0]))],
    listFiles: async (month) =>
      [...files]
        .filter(([path]) => path.startsWith(month))
        .map(([path, { blob }]) => ({ path, size: blob.size })),
    async deleteAll() {
      await idb.clear(database);
      files.clear();
    },
    async clearCache() {},
  };
}
