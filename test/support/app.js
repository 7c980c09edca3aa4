import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { App } from '../../App';
import { createDevice } from '../fakes/createDevice';
import { createFakeViews } from '../fakes/fakeViews';
import { parseLocalTime } from './clock';
import { launchSession, waitForBackgroundWork } from './session';

const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 3;

const user = userEvent.setup({
  advanceTimers: (durationMs) => jest.advanceTimersByTime(durationMs),
});

export function advanceTime(durationMs) {
  return act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitForBackgroundWork();
  });
}

/** Lets pending operations, effects and short timers run. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

export function createPhone(overrides) {
  return createDevice({ platform: Platform.OS, ...overrides });
}

/** A session, for set-up before `launchApp`, on a phone that is past the welcome screen. */
export async function setUpPhone(overrides) {
  const session = await launchSession(createPhone(overrides));
  await session.operations.completeOnboarding();
  return session;
}

export async function launchApp(device) {
  render(<App services={{ ...device.startProcess(), ...createFakeViews(device) }} />);
  await settleApp();
}

function killApp(device) {
  device.killProcess();
  screen.unmount();
  AppState.addEventListener.mockClear();
}

export async function restartApp(device) {
  killApp(device);
  await launchApp(device);
}

/** Sends 'active' or 'background' to the app's current AppState listeners. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
  await settleApp();
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export function queryControl(name, role = 'button') {
  return screen.queryByRole(role, { name });
}

/** Returns the spoken names of the visible controls that match `name`, in order. */
export function listControlNames(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).map((element) => element.props.accessibilityLabel);
}

export async function pressControl(name, role) {
  await user.press(getControl(name, role));
  await settleApp();
}

/** Presses several controls within one frame, before any write has finished. */
export async function pressAtOnce(elements) {
  elements.forEach((element) => fireEvent.press(element));
  await settleApp();
}

export async function sendEvent(element, eventName, ...eventArguments) {
  await act(async () => void fireEvent(element, eventName, ...eventArguments));
  await settleApp();
}

export function getField(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export function enterText(label, text) {
  return sendEvent(getField(label), 'changeText', text);
}

/** Opens the picker of the field `label` and chooses "YYYY-MM-DDTHH:mm". */
export async function pickDateTime(label, mode, localTime) {
  await pressControl(new RegExp(`^${label}, `));
  await sendEvent(screen.getByTestId(`${mode}Picker`), 'change', parseLocalTime(localTime));
}

export async function photographItem(title) {
  await pressControl(title, 'checkbox');
  await pressControl('Take photo');
  await pressControl('Use');
}

/** Launches the app with one scenario, after `prepare(session, scenarioId)`, on the home screen. */
export async function launchWithScenario({ actions, prepare, phone } = {}) {
  const session = await setUpPhone(phone);
  const scenarioId = await session.addScenario('Leaving home', actions);
  await prepare?.(session, scenarioId);
  await launchApp(session.device);
  return { device: session.device, scenarioId };
}

export async function openDetail(options) {
  const result = await launchWithScenario(options);
  await pressControl(/^Leaving home, \d+ /);
  return result;
}

export async function openRun(options) {
  const result = await launchWithScenario(options);
  await pressControl(/^(Start|Resume) Leaving home$/);
  return result;
}

export async function openTab(name, options) {
  const result = await launchWithScenario(options);
  await pressControl(name, 'tab');
  return result;
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

export function countThumbnails() {
  return screen.queryAllByTestId('thumbnail', { includeHiddenElements: true }).length;
}

export async function tapNotification(device, scenarioId, options) {
  act(() => device.notifications.tapNotification(scenarioId, options));
  await settleApp();
}

export function readStoredValue(device, key) {
  return JSON.parse(device.values.get(key) ?? null);
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

/** Awaits a set-up operation that yields to the event loop, whose timers are fake here. */
export async function runWithTimers(promise) {
  await jest.advanceTimersByTimeAsync(SETTLE_STEP_MS);
  return promise;
}
