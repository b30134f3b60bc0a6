import type { LocalTime } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import { PickerRow, TimePicker, useFormatter, type IconName } from '../../ui';

const INITIAL_PICKER_TIME: LocalTime = '09:00';

interface TimeRowProps {
  title: string;
  icon?: IconName;
  /** Undefined while the reminder is off. */
  time: LocalTime | undefined;
  onChange: (time: LocalTime) => void;
  control?: ReactNode;
}

export function TimeRow({
  title,
  icon = 'clock-outline',
  time,
  onChange,
  control,
}: TimeRowProps): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <PickerRow
      icon={icon}
      title={title}
      value={time ? formatTime(time) : 'Off'}
      control={control}
      renderPicker={(closePicker) => (
        <TimePicker
          label="Reminder time"
          value={time ?? INITIAL_PICKER_TIME}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
