const MAX_READABLE_LENGTH = 2_000_000;

/**
 * AsyncStorage's interface on `device.values`, with the worst behaviour of both platforms: a value
 * above 2 MB cannot be read, one such key fails a multiGet, multi-key writes are not atomic, and
 * keys come back out of order.
 */
export function createFakeStorage({ values }, interceptCall) {
  function readValue(key) {
    if (values.get(key)?.length > MAX_READABLE_LENGTH) throw new Error(`Row too big: ${key}`);
    return values.get(key) ?? null;
  }

  async function setItem(key, value) {
    await interceptCall('storage.write', key, value);
    values.set(key, value);
  }

  async function removeItem(key) {
    await interceptCall('storage.remove', key);
    values.delete(key);
  }

  return {
    setItem,
    removeItem,
    async getItem(key) {
      await interceptCall('storage.read', [key]);
      return readValue(key);
    },
    async multiGet(keys) {
      await interceptCall('storage.read', keys);
      return keys.map((key) => [key, readValue(key)]).reverse();
    },
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
    async getAllKeys() {
      await interceptCall('storage.getAllKeys');
      const keys = [...values.keys()];
      return [0, 2, 1].flatMap((remainder) => keys.filter((_, index) => index % 3 === remainder));
    },
  };
}
