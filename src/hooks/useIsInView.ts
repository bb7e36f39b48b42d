import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Whether work is wanted and its screen is on top. Unlike `useIsFocused`, it redraws nothing while none is wanted. */
export function useIsInView(isWanted: boolean): boolean {
  const navigation = useNavigation();
  const onChange = useCallback(
    (notify: () => void) => {
      const stops = [navigation.addListener('focus', notify), navigation.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(onChange, () => isWanted && navigation.isFocused());
}
