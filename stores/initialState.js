import { DEFAULT_SETTINGS } from '../constants/settings';
import { toLocalDate } from '../utils/dates';
import { createHistoryState } from './historyState';

export function createClockState() {
  const currentTimeMs = Date.now();
  return { currentTimeMs, today: toLocalDate(currentTimeMs) };
}

export function createInitialState(deviceLocale) {
  return {
    // 'loading', 'ready' or 'failed'. `loadError` is the AppError of a failed load.
    status: 'loading',
    loadError: null,
    deviceLocale,
    ...createClockState(),

    settings: DEFAULT_SETTINGS,
    // Array order equals `sortIndex` order; for actions, within each scenario.
    scenarios: [],
    actions: [],
    reminders: [],
    // The run in progress, by scenario id.
    activeRuns: {},
    unreadableRunScenarioIds: [],
    ...createHistoryState([]),

    // What interrupted operations left in storage; see cleanup.js.
    hasOrphanRecords: false,
    leftoverRunScenarioIds: [],
    pendingPhotoPaths: [],

    // Incremented when photo files change while their records do not.
    photoRevision: 0,
    // `{ isGranted, canRequest }`, or null before the first reconciliation.
    notificationPermission: null,
    // `{ hasFailed, coverageEnd }`, by reminder id.
    reminderDeliveries: {},
  };
}
