import { listWeekdays, type Weekday } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip, FieldFrame, Row, useFormatter } from '../../ui';
import type { SlotFormValues } from './slot-form-values';

interface WeekdaysFieldProps {
  control: Control<SlotFormValues>;
  allowsMultiple: boolean;
}

export function WeekdaysField({ control, allowsMultiple }: WeekdaysFieldProps): ReactNode {
  const { formatWeekday, weekStart } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function selectWeekday(weekday: Weekday): void {
    if (!allowsMultiple) field.onChange([weekday]);
    else if (field.value.includes(weekday))
      field.onChange(field.value.filter((value) => value !== weekday));
    else field.onChange([...field.value, weekday]);
  }

  return (
    <FieldFrame label={allowsMultiple ? 'Days' : 'Day'} errorMessage={fieldState.error?.message}>
      <Row wraps gap="sm">
        {listWeekdays(weekStart).map((weekday) => (
          <Chip
            key={weekday}
            role={allowsMultiple ? 'checkbox' : 'radio'}
            label={formatWeekday(weekday, 'weekday')}
            accessibilityLabel={formatWeekday(weekday, 'longWeekday')}
            isSelected={field.value.includes(weekday)}
            onPress={() => selectWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
