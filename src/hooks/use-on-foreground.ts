import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns from the background or from a system dialog. */
export function useOnForeground(listener: () => unknown): void {
  const handleForeground = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
