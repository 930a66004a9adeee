import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Emits each of `states` in order, for example `'background', 'active'`. */
export async function emitAppStates(...states) {
  for (const state of states) {
    await act(async () => listeners.forEach((listener) => listener(state)));
  }
}
