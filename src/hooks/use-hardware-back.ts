import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onBack` instead. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBackPress = useEffectEvent((): boolean => {
    if (!navigation.isFocused()) {
      return false;
    }
    onBack();
    return true;
  });

  // Android calls the newest listener first, so a new `onBack` must not renew the subscription.
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
