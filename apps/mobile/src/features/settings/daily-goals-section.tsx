import { toDisplayValue } from '@all-one/domain/units';
import type { ReactNode } from 'react';
import { useDisplayUnit, useProfile } from '../../services';
import { PickerRow, RowGroup, SectionHeader, useFormatter } from '../../ui';
import { WaterGoalSheet } from '../water';

export function DailyGoalsSection({ disabled }: { disabled: boolean }): ReactNode {
  const { formatQuantity } = useFormatter();
  const { waterGoalMl } = useProfile();
  const volumeUnit = useDisplayUnit('volume');
  return (
    <>
      <SectionHeader title="Daily goals" />
      <RowGroup>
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
