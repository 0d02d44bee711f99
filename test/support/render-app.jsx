import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesProvider } from '../../providers/services-provider.jsx';
import { createFakeDevice } from '../fakes/device.js';
import { installFakeNetwork } from '../fakes/network.js';
import { buildStorageEntries } from './stored-state.mjs';

const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 25;

/** A string outside a Text element is an error on a phone, but not in the test renderer. */
function assertNoRawText({ type, children }) {
  for (const child of children ?? []) {
    if (typeof child !== 'string') assertNoRawText(child);
    else if (type !== 'Text') {
      throw new Error(`string "${child}" is a child of ${type}, expected Text`);
    }
  }
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances 100 ms in steps, because React runs the effects of each step only at its end. */
export async function settleUpdates() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
  assertNoRawText({ type: 'root', children: [screen.toJSON() ?? []].flat() });
}

/**
 * Launches the real router and screens with a fake device and network. A second call in one test
 * is a relaunch: it keeps AsyncStorage and nothing else.
 */
export async function launchApp({
  url = '/',
  storedState = {},
  device = createFakeDevice(),
  ...networkOptions
} = {}) {
  await cleanupAsync();
  for (const [key, text] of buildStorageEntries(storedState)) await AsyncStorage.setItem(key, text);
  const network = installFakeNetwork(networkOptions);

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesProvider apiUrl="https://dewsplit.example.test" device={device}>
        {children}
      </ServicesProvider>
    ),
  });
  await settleUpdates();
  return { device, network };
}

/** Presses the topmost control with `role` and `name`: a sheet's or dialog's before the screen's. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settleUpdates();
}

export const pressButton = (name) => pressControl('button', name);

export const selectOption = (name) => pressControl('radio', name);

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleUpdates();
}

export async function turnOnSwitch(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await settleUpdates();
}

export async function openDrawerEntry(name) {
  await pressButton('Open menu');
  await pressControl('link', name);
}

/** The accessibility labels that match `pattern`, in screen order. */
export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** The leading name of each accessibility label that matches `pattern`. */
export function listRowNames(pattern) {
  return listLabels(pattern).map((label) => label.split(',')[0]);
}

export async function readStoredState(name) {
  return JSON.parse(await AsyncStorage.getItem(`dewsplit/${name}`))?.state;
}

/** The file most recently handed to the share sheet of `device`, with its `text`. */
export async function readSharedFile(device) {
  const [file] = device.sharing.shareFile.mock.lastCall;
  return { ...file, text: new TextDecoder().decode(await device.files.readFileBytes(file.uri)) };
}
