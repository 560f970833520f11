import { act, fireEvent, screen, within } from '@testing-library/react-native';

const FRAME_DURATION_MS = 17;
// A render can start a query whose result causes another render, so one frame is not enough.
const FLUSH_FRAME_COUNT = 5;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushUpdates() {
  for (let frame = 0; frame < FLUSH_FRAME_COUNT; frame += 1) await advanceTime(FRAME_DURATION_MS);
}

export async function runAndFlush(action) {
  await act(async () => void action());
  await flushUpdates();
}

export function pressElement(element) {
  return runAndFlush(() => fireEvent.press(element));
}

/** Returns queries limited to what the driver can reach: an open sheet or dialog, or the screen. */
function getTopLayer() {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return modal ? within(modal) : screen;
}

export function getButton(name) {
  return getTopLayer().getByRole('button', { name });
}

export function getField(label) {
  return getTopLayer().getByLabelText(label);
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function selectOption(name) {
  return pressElement(getTopLayer().getByRole('radio', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function fillField(label, text) {
  const field = getField(label);
  return runAndFlush(() => fireEvent.changeText(field, text));
}

/** Confirms `date` in the open date picker. */
export function pickDate(date) {
  return fillField('Choose a date', date);
}
