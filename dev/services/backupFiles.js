function chooseFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A download stands in for the share sheet, and a file input for the document picker. */
export function createBackupFiles(isStorageFull) {
  const chunksByName = new Map();

  return {
    getFreeSpace: () => (isStorageFull ? 0 : Infinity),

    async createFile(name) {
      const chunks = [];
      chunksByName.set(name, chunks);
      return { uri: name, write: async (bytes) => void chunks.push(bytes), async close() {} };
    },

    async shareFile(name) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob(chunksByName.get(name), { type: 'application/zip' }),
      );
      link.download = name;
      link.click();
    },

    async pickFile() {
      const file = await chooseFile();
      if (!file) return null;
      return {
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        async close() {},
      };
    },

    clearCache: async () => chunksByName.clear(),
  };
}
