import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const listeners = new Set<() => unknown>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    const listener = handler as () => unknown;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Calls the listeners as Android does: newest first, until one returns true. */
export function pressHardwareBack(): void {
  act(() => void [...listeners].reverse().some((listener) => listener()));
}
