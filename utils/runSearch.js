const COMBINING_MARKS = /[\u0300-\u036F]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’]/g;

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase();
}

/**
 * Returns a predicate that is true for a run whose scenario name, action titles and notes together
 * contain every word of `query`, ignoring case and accents.
 */
export function createRunMatcher(query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  // Runs of one scenario repeat the same titles, so the normalized form is computed once.
  const normalizedTitles = new Map();

  function getNormalizedTitles(run) {
    const itemTitles = run.items.map((item) => item.actionTitleSnapshot).join('\n');
    const titles = `${run.scenarioNameSnapshot}\n${itemTitles}`;
    if (normalizedTitles.get(run.scenarioId)?.titles !== titles) {
      normalizedTitles.set(run.scenarioId, { titles, normalized: normalizeText(titles) });
    }
    return normalizedTitles.get(run.scenarioId).normalized;
  }

  return (run) => {
    const text = `${getNormalizedTitles(run)}\n${normalizeText(run.notes)}`;
    return words.every((word) => text.includes(word));
  };
}
