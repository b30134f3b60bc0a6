import { toDisplayValue } from '@all-one/domain/units';
import type { ReactNode } from 'react';
import { useDisplayUnit, useProfile } from '../../services';
import { PickerRow, RowGroup, SectionHeader, useFormatter } from '../../ui';
import { StepGoalSheet } from '../steps';
import { WaterGoalSheet } from '../water';

export function DailyGoalsSection({ disabled }: { disabled: boolean }): ReactNode {
  const { formatCount, formatQuantity } = useFormatter();
  const { stepGoal, waterGoalMl } = useProfile();
  const volumeUnit = useDisplayUnit('volume');
  return (
    <>
      <SectionHeader title="Daily goals" />
      <RowGroup>
        <PickerRow
          icon="walk"
          title="Step goal"
          value={formatCount(stepGoal, 'step')}
          disabled={disabled}
          renderPicker={(closePicker) => <StepGoalSheet onClose={closePicker} />}
        />
        <PickerRow
          icon="water-outline"
          title="Water goal"
          value={formatQuantity(toDisplayValue(waterGoalMl, volumeUnit), volumeUnit)}
          disabled={disabled}
          renderPicker={(closePicker) => <WaterGoalSheet onClose={closePicker} />}
        />
      </RowGroup>
    </>
  );
}
