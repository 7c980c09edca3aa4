import { SNOOZE_MINUTES } from '../constants/limits';
import { MINUTE_MS } from '../constants/time';

// A snooze has no stored record: its request identifier, snooze-<scenarioId>-<fireAt>, holds it all.

const PREFIX = 'snooze';
export const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;

export function createSnoozeRequest(scenarioId, fireAt) {
  return {
    id: [PREFIX, scenarioId, fireAt].join('-'),
    scenarioId,
    trigger: { type: 'date', fireAt },
  };
}

/** Returns the snooze requests among `requestIds`, soonest first. */
export function parseSnoozeRequests(requestIds) {
  return requestIds
    .map((requestId) => requestId.split('-'))
    .filter(([prefix]) => prefix === PREFIX)
    .map(([, scenarioId, fireAt]) => createSnoozeRequest(scenarioId, Number(fireAt)))
    .sort((first, second) => first.trigger.fireAt - second.trigger.fireAt);
}
