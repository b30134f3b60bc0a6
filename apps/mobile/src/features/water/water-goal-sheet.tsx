import { WATER_GOAL_ML_RANGE } from '@all-one/domain/profile';
import { toDisplayValue, toStoredValue } from '@all-one/domain/units';
import { getQuantityInputRules } from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import { useDisplayUnit, useProfile, useUpdateProfile } from '../../services';
import { NumberSheet, useFormatter } from '../../ui';

export function WaterGoalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { locale } = useFormatter();
  const { waterGoalMl } = useProfile();
  const updateProfile = useUpdateProfile();
  const unit = useDisplayUnit('volume');
  return (
    <NumberSheet
      title="Daily water goal"
      hint="Applies from today. Past days keep the goal they had."
      initialValue={toDisplayValue(waterGoalMl, unit)}
      rules={getQuantityInputRules(WATER_GOAL_ML_RANGE, unit, locale)}
      onSave={(volume) => updateProfile({ waterGoalMl: toStoredValue(volume, unit) })}
      onClose={onClose}
    />
  );
}
