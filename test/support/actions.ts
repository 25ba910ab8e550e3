import { act, fireEvent, screen } from 'expo-router/testing-library';

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** The last match is the one in the topmost dialog. */
export async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(10);
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
  await advanceTime(0);
}
