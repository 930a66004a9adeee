import { act, fireEvent, screen } from '@testing-library/react-native';

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressButton(user, name) {
  return user.press(screen.getByRole('button', { name }));
}

/** Runs `action` in `act`, then advances the fake timers so that its requests resolve. */
export async function runAndSettle(action) {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(100);
  });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Fails every request, and advances to the periodic sync that detects it. */
export async function goOffline(server) {
  server.isOffline = true;
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}
