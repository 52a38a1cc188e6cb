import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';

import { App } from '@/App';
import { TAB_ROLE } from '@/lib/constants/accessibility';

import { createFakeServices, createFakeStorage } from './fakes';

const SAVE_DELAY_MS = 400;

// Shorter than the save delay, and long enough for an overlay to close and for a double tap to end.
const SETTLE_TIME_MS = 320;
const NAVIGATION_TIME_MS = 1000;

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1194, height: 834 };

beforeEach(() => {
  jest.useFakeTimers();
  setWindowSize(PHONE);
});

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
export const waitForSave = () => advanceTime(SAVE_DELAY_MS);

export const setWindowSize = (size) => {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
};

/** Starts the app on a store that holds `data`, or on a fresh install. Returns its services. */
export const launchApp = async (data?, overrides = {}) => {
  const services = createFakeServices({ storage: createFakeStorage(data), ...overrides });
  render(<App services={services} />);
  await advanceTime(SETTLE_TIME_MS);

  return services;
};

/** Starts the app again on what is stored now, as after a kill: nothing is flushed. */
export const restartApp = async ({ storage }) => {
  const restartedStorage = createFakeStorage();
  storage.values.forEach((value, key) => restartedStorage.set(key, value));
  screen.unmount();

  return launchApp(undefined, { storage: restartedStorage });
};

export const readStored = ({ storage }, key) => JSON.parse(storage.getString(key));

/** Presses the first control with this name. */
export const press = async (name, role = 'button') => {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTime(SETTLE_TIME_MS);
};

const pressAndNavigate = async (name, role?) => {
  await press(name, role);
  await advanceTime(NAVIGATION_TIME_MS);
};

export const openTab = (name) => pressAndNavigate(name, TAB_ROLE);
export const openPlan = (title = 'Mug set') => pressAndNavigate(new RegExp(`^${title},`));
export const closePlan = () => pressAndNavigate('Close plan');
export const openPacket = () => pressAndNavigate('Packet');
export const pressNextAction = () => press(/^Next action/);

export const launchOnPlan = async (data, overrides = {}) => {
  const services = await launchApp(data, overrides);
  await openPlan();

  return services;
};

export const launchOnTab = async (name, data?, overrides = {}) => {
  const services = await launchApp(data, overrides);
  await openTab(name);

  return services;
};

/** Focuses the input and types `text` over its content, one character at a time. */
export const typeText = (label, text) => {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus', { target: null });
  if (text === '') fireEvent.changeText(input, '');
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(input, text.slice(0, length));
  }
};

export const fillForm = (textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = screen.getByLabelText(label);
    fireEvent.changeText(input, text);
    fireEvent(input, 'blur');
  }
};

export const addItem = async (textByLabel) => {
  await press('Add item');
  fillForm(textByLabel);
  await press('Save');
};

export const expectFocus = (label) =>
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(label);
export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const expectNoText = (text) => expect(screen.queryByText(text)).toBeNull();
export const expectLabel = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();
