import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

type GetScreenOptions = (screen: { route: { name: string } }) => NativeStackNavigationOptions;

/** Returns the `screenOptions` of a stack. Screens draw their own headers. */
export function useStackOptions(): GetScreenOptions {
  const isMotionReduced = useReducedMotion();
  return ({ route }) => {
    // Sign-in only looks like a modal, because a native iOS modal would cover the toasts.
    const slideAnimation = route.name === 'SignIn' ? 'slide_from_bottom' : 'default';
    return {
      headerShown: false,
      animation: isMotionReduced ? 'fade' : slideAnimation,
      // From iOS 26 a swipe anywhere goes back by default, which competes with carousels and maps.
      fullScreenGestureEnabled: false,
    };
  };
}
