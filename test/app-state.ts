import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
});

export async function setAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
}
