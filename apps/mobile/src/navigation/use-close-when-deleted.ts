import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from './stack';

/** Leaves a detail screen once `useRecord` reports that its record is gone. */
export function useCloseWhenDeleted(record: object | null | undefined): void {
  const navigation = useAppNavigation();
  const shouldClose = useIsFocused() && record === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);
}
