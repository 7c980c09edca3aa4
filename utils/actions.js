import { assignSortIndexes, filterByScenario } from './collections';
import { createId } from './identifiers';
import { assertValid, validateActionCapacity, validateActionTitle } from './validation';

/** Returns the editable fields of an action draft, with defaults. Throws for an invalid title. */
export function parseActionDraft({ title, color = null, icon = null, requiresPhoto = false }) {
  assertValid(validateActionTitle(title));
  return { title: title.trim(), color, icon, requiresPhoto };
}

/** Returns `actions` with those of `scenarioId` replaced by `scenarioActions`, in that order. */
export function replaceScenarioActions(actions, scenarioId, scenarioActions) {
  const otherActions = actions.filter((action) => action.scenarioId !== scenarioId);
  return [...otherActions, ...assignSortIndexes(scenarioActions)];
}

/** Returns `actions` with `drafts` added to the end of the scenario. Throws past a limit. */
export function appendActions(actions, scenarioId, drafts) {
  assertValid(validateActionCapacity(actions, scenarioId, drafts.length));
  const addedActions = drafts.map((draft) => ({
    id: createId(),
    scenarioId,
    ...parseActionDraft(draft),
  }));
  const scenarioActions = [...filterByScenario(actions, scenarioId), ...addedActions];
  return replaceScenarioActions(actions, scenarioId, scenarioActions);
}
