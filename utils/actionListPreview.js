import { validateActionTitle } from './validation';

/**
 * Returns one line for each of `titles`: `{ id, title, isSelected, error, isOverLimit }`.
 * An id is the title and its occurrence, so a line stays left out while others are edited.
 * `capacity` is the number of actions that the scenario can still take.
 */
export function previewActionList(titles, excludedIds, capacity) {
  const occurrenceCounts = new Map();
  let selectedCount = 0;
  return titles.map((title) => {
    occurrenceCounts.set(title, (occurrenceCounts.get(title) ?? 0) + 1);
    const id = `${occurrenceCounts.get(title)}:${title}`;
    const error = validateActionTitle(title);
    const isCandidate = !excludedIds.includes(id) && error === null;
    const isOverLimit = isCandidate && selectedCount >= capacity;
    const isSelected = isCandidate && !isOverLimit;
    if (isSelected) selectedCount += 1;
    return { id, title, isSelected, error, isOverLimit };
  });
}
