/** Returns what `pickFile` resolves to for a file that holds `bytes`. */
export function createPickedFile(bytes, interceptCall = async () => {}) {
  return {
    size: bytes.length,
    async read(offset, length) {
      await interceptCall('backupFiles.read');
      return bytes.subarray(offset, offset + length);
    },
    close: () => interceptCall('backupFiles.close'),
  };
}

/** Cached backups on `device.backupCache`; the share sheet copies them to `device.sharedFiles`. */
export function createFakeBackupFiles(device, interceptCall) {
  return {
    getFreeSpace: () => device.freeSpace,
    async createFile(name) {
      await interceptCall('backupFiles.create', name);
      const chunks = [];
      device.backupCache.set(name, chunks);
      return {
        uri: name,
        async write(bytes) {
          await interceptCall('backupFiles.write');
          chunks.push(bytes);
        },
        close: async () => {},
      };
    },
    async shareFile(uri) {
      await interceptCall('backupFiles.share', uri);
      device.sharedFiles.push(Buffer.concat(device.backupCache.get(uri)));
    },
    pickFile: async () => device.fileToPick && createPickedFile(device.fileToPick, interceptCall),
    async clearCache() {
      await interceptCall('backupFiles.clearCache');
      device.backupCache.clear();
    },
  };
}
