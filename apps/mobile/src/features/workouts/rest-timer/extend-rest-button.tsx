import { REST_EXTENSION_SECONDS } from '@all-one/domain/workouts';
import type { ReactNode } from 'react';
import { Button } from '../../../ui';
import { useRestTimerActions } from './use-rest-timer';

export function ExtendRestButton(): ReactNode {
  const { extendTimer } = useRestTimerActions();
  return (
    <Button
      size="small"
      label={`+${REST_EXTENSION_SECONDS} s`}
      accessibilityLabel={`Add ${REST_EXTENSION_SECONDS} seconds`}
      onPress={extendTimer}
    />
  );
}
