import { STEP_GOAL_RANGE } from '@all-one/domain/profile';
import type { ReactNode } from 'react';
import { useProfile, useUpdateProfile } from '../../services';
import { NumberSheet, useFormatter } from '../../ui';

export function StepGoalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { locale } = useFormatter();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <NumberSheet
      title="Daily step goal"
      hint="Applies from today. Past days keep the goal they had."
      initialValue={profile.stepGoal}
      rules={{ ...STEP_GOAL_RANGE, locale, unitLabel: 'steps' }}
      onSave={(stepGoal) => updateProfile({ stepGoal })}
      onClose={onClose}
    />
  );
}
