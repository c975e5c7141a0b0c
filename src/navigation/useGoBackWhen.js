import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves the calling screen once it is focused and `shouldLeave` is true. */
export function useGoBackWhen(shouldLeave) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (shouldLeave) {
        navigation.goBack();
      }
    }, [shouldLeave, navigation]),
  );
}
