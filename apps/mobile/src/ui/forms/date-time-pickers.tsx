import {
  fromMinuteOfDay,
  MAX_DATE,
  MIN_DATE,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
  type LocalDate,
  type LocalTime,
} from '@all-one/domain/dates';
import { useContext, type ReactNode } from 'react';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { useFormatter } from '../format';
import { IsCoveredContext } from '../overlays/covered-context';

interface PickerProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export interface DateLimits {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

/** The pickers format dates in the device's locale, and look their labels up under it. The app's are English. */
function usePickerLocale(): string {
  const { locale } = useFormatter();
  registerTranslation(locale, en);
  return locale;
}

export function DatePicker({
  label,
  value,
  onChange,
  onClose,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
}: PickerProps<LocalDate> & DateLimits): ReactNode {
  const { weekStart } = useFormatter();
  const locale = usePickerLocale();
  const isCovered = useContext(IsCoveredContext);

  function confirmDate({ date }: { date: Date | undefined }): void {
    onClose();
    if (date) onChange(toLocalDate(date));
  }

  return (
    <DatePickerModal
      visible={!isCovered}
      mode="single"
      locale={locale}
      label={label}
      saveLabel="Done"
      inputEnabled={false}
      date={toInstant(value, '12:00')}
      validRange={{ startDate: toInstant(minDate, '00:00'), endDate: toInstant(maxDate, '23:59') }}
      startWeekOnMonday={weekStart === 1}
      onConfirm={confirmDate}
      onDismiss={onClose}
    />
  );
}

export function TimePicker({ label, value, onChange, onClose }: PickerProps<LocalTime>): ReactNode {
  const { uses24HourClock } = useFormatter();
  const locale = usePickerLocale();
  const isCovered = useContext(IsCoveredContext);
  const minuteOfDay = toMinuteOfDay(value);

  function confirmTime({ hours, minutes }: { hours: number; minutes: number }): void {
    onClose();
    onChange(fromMinuteOfDay(hours * 60 + minutes));
  }

  return (
    <TimePickerModal
      visible={!isCovered}
      locale={locale}
      label={label}
      confirmLabel="Done"
      hours={Math.floor(minuteOfDay / 60)}
      minutes={minuteOfDay % 60}
      use24HourClock={uses24HourClock}
      onConfirm={confirmTime}
      onDismiss={onClose}
    />
  );
}
