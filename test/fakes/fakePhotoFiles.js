import { listFilePaths } from '../../utils/photoPaths';

/** Photo files on `device.photos`, and the camera's cache on `device.captures`. */
export function createFakePhotoFiles(device, interceptCall) {
  const { photos, captures } = device;

  async function writeFile(filePath, bytes) {
    await interceptCall('photoFiles.write', filePath);
    photos.set(filePath, Uint8Array.from(bytes));
  }

  async function deleteFile(filePath) {
    await interceptCall('photoFiles.delete', filePath);
    photos.delete(filePath);
  }

  return {
    writeFile,
    deleteFile,
    async savePhoto(captureUri, photoPath) {
      const bytes = captures.get(captureUri);
      if (!bytes) throw new Error(`The capture ${captureUri} does not exist.`);
      const [fullSizePath, thumbnailPath] = listFilePaths(photoPath);
      await writeFile(fullSizePath, bytes);
      await writeFile(thumbnailPath, bytes.subarray(0, 4));
    },
    getUri: (filePath) => `${device.documentDirectory}/photos/${filePath}`,
    hasFile: (filePath) => photos.has(filePath),
    async readFile(filePath) {
      await interceptCall('photoFiles.read', filePath);
      return photos.get(filePath);
    },
    async listMonths() {
      await interceptCall('photoFiles.list');
      return [...new Set([...photos.keys()].map((path) => path.split('/')[0]))];
    },
    async listFiles(month) {
      await interceptCall('photoFiles.list', month);
      return [...photos]
        .filter(([path]) => path.startsWith(month))
        .map(([path, bytes]) => ({ path, size: bytes.length }));
    },
    async deleteAll() {
      for (const filePath of [...photos.keys()]) await deleteFile(filePath);
    },
    async clearCache() {
      await interceptCall('photoFiles.clearCache');
      captures.clear();
    },
  };
}
