import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Turns off the iOS gesture that pops the calling screen, while `isDisabled`. */
export function useDisableSwipeBack(isDisabled: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (!isDisabled) {
      return;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isDisabled, navigation]);
}
