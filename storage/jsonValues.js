// AsyncStorage on iOS keeps values of up to 1,024 characters in its manifest and longer ones in
// files. A value that shrinks across that boundary is lost if the app is killed during the write.
const MIN_VALUE_LENGTH = 1025;

function serializeValue(value) {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}

/** Returns the parsed value, or null if `text` is null or not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function writeValue(storage, key, value) {
  return storage.setItem(key, serializeValue(value));
}

/** Writes `[key, value]` pairs. Not atomic on iOS. */
export async function writeValues(storage, entries) {
  if (entries.length === 0) return;
  await storage.multiSet(entries.map(([key, value]) => [key, serializeValue(value)]));
}

export async function removeValues(storage, keys) {
  if (keys.length === 0) return;
  await storage.multiRemove(keys);
}

async function readTexts(storage, keys) {
  try {
    const textsByKey = new Map(await storage.multiGet(keys));
    return keys.map((key) => textsByKey.get(key));
  } catch {
    // One unreadable key fails the whole multiGet.
    return Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
  }
}

/** Returns the value of each of `keys`, in order; null where it is missing or unreadable. */
export async function readValues(storage, keys) {
  if (keys.length === 0) return [];
  return (await readTexts(storage, keys)).map(parseJson);
}
