import * as idb from 'idb-keyval';

const SLOW_READ_MS = 1500;

// AsyncStorage's own browser version uses localStorage, which holds only about 5 MB.
const database = idb.createStore('listalma-records', 'records');

/** AsyncStorage's interface on IndexedDB. `fault` is 'slow', 'failing' or undefined. */
export function createStorage(fault) {
  async function multiGet(keys) {
    if (fault === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
    const values = await idb.getMany(keys, database);
    return keys.map((key, index) => [key, values[index] ?? null]);
  }

  async function multiSet(entries) {
    if (fault === 'failing') throw new Error('Writes fail with storage=failing.');
    await idb.setMany(entries, database);
  }

  return {
    multiGet,
    multiSet,
    multiRemove: (keys) => idb.delMany(keys, database),
    getAllKeys: () => idb.keys(database),
    getItem: async (key) => (await multiGet([key]))[0][1],
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => idb.del(key, database),
  };
}
