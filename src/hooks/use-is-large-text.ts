import { useWindowDimensions } from 'react-native';

/** Reports whether the system font size is above its default. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1;
}
