import { CLASS_COUNT_RANGE, type TimetableSlot } from '@all-one/domain/attendance';
import type { LocalDate, LocalTime, Weekday } from '@all-one/domain/dates';
import { formatNumberInput, parseValidNumber } from '@all-one/domain/numbers';
import {
  createNumberInputSchema,
  localDateSchema,
  localTimeSchema,
  toOptionalText,
  weekdaySchema,
} from '@all-one/domain/validation';
import { array, object, ref, string, type Schema } from 'yup';
import type { FormatSettings } from '../../ui';

export interface SlotFormValues {
  /** A new slot can be added on several weekdays at once. An existing one has exactly one. */
  weekdays: Weekday[];
  startTime: LocalTime;
  endTime: LocalTime;
  classCount: string;
  startDate: LocalDate;
  endDate: string;
  /** The date from which a changed weekday, time or class count applies. */
  changeDate: LocalDate;
}

export function createSlotFormSchema(locale: string): Schema<SlotFormValues> {
  return object({
    weekdays: array(weekdaySchema.required()).required().min(1, 'Pick at least one day'),
    startTime: localTimeSchema.required(),
    endTime: localTimeSchema
      .required()
      .test(
        'min',
        'Pick a time after the start',
        (time, context) => time > context.resolve(ref<string>('startTime')),
      ),
    classCount: createNumberInputSchema({ ...CLASS_COUNT_RANGE, locale }),
    startDate: localDateSchema.required(),
    endDate: string()
      .defined()
      .test(
        'min',
        'Pick the From date or a later one',
        (date, context) => date === '' || date >= context.resolve(ref<string>('startDate')),
      ),
    changeDate: localDateSchema.required(),
  });
}

export function toSlotFormValues(
  slot: TimetableSlot | undefined,
  { locale, today }: FormatSettings,
): SlotFormValues {
  return {
    weekdays: slot ? [slot.weekday] : [],
    startTime: slot?.startTime ?? '09:00',
    endTime: slot?.endTime ?? '10:00',
    classCount: formatNumberInput(slot?.classCount ?? 1, locale),
    startDate: slot?.startDate ?? today,
    endDate: slot?.endDate ?? '',
    changeDate: today,
  };
}

export function toSlots(
  values: SlotFormValues,
  subjectId: string,
  locale: string,
): TimetableSlot[] {
  const { weekdays, startTime, endTime, startDate } = values;
  const classCount = parseValidNumber(values.classCount, locale);
  const endDate = toOptionalText(values.endDate);
  return weekdays.map((weekday) => ({
    subjectId,
    weekday,
    startTime,
    endTime,
    classCount,
    startDate,
    endDate,
  }));
}
