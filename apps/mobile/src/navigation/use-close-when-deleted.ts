import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from './stack';

/** Closes a detail screen once `record`, the result of `useRecord`, is null. */
export function useCloseWhenDeleted(record: object | null | undefined): void {
  const navigation = useAppNavigation();
  const shouldClose = useIsFocused() && record === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);
}
