import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back one screen, however many times it is called. */
export function useLeave() {
  const navigation = useNavigation();

  return useCallback(() => {
    if (navigation.isFocused()) navigation.pop();
  }, [navigation]);
}
