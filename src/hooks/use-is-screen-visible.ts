import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './use-is-foreground';

/** False while another screen covers the calling one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
