export function getRecordId(record) {
  return record.id;
}

export function findById(records, id) {
  return records.find((record) => record.id === id);
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}

export function updateById(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function filterByScenario(records, scenarioId) {
  return records.filter((record) => record.scenarioId === scenarioId);
}

/** Returns a Map from each `getKey(item)` to the items that have this key. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Rewrites `sortIndex` to 0..n-1. A record whose index is unchanged keeps its identity. */
export function assignSortIndexes(records) {
  return records.map((record, sortIndex) =>
    record.sortIndex === sortIndex ? record : { ...record, sortIndex },
  );
}

/** Sorts `records` by `orderedIds`. Records that `orderedIds` omits go last, so none is lost. */
export function sortByIds(records, orderedIds) {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  const getIndex = (record) => indexById.get(record.id) ?? orderedIds.length;
  return [...records].sort((first, second) => getIndex(first) - getIndex(second));
}

export function insertAt(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function toggleMembership(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function splitIntoBatches(items, batchSize) {
  const batches = [];
  for (let index = 0; index < items.length; index += batchSize) {
    batches.push(items.slice(index, index + batchSize));
  }
  return batches;
}

export function omitKey(object, key) {
  return Object.fromEntries(Object.entries(object).filter(([otherKey]) => otherKey !== key));
}
