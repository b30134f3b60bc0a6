import type { TimetableSlot } from '@all-one/domain/attendance';
import {
  fromMinuteOfDay,
  MAX_DATE,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalDate,
} from '@all-one/domain/dates';
import { clampNumber } from '@all-one/domain/numbers';
import { buildDiffWrite, buildRemoveWrite, buildSetWrite, type Write } from '@all-one/sync/store';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { RouteProps } from '../../navigation/stack';
import { useCommitWrites, useServices } from '../../services';
import {
  Card,
  DateField,
  FormScreen,
  RowGroup,
  TextField,
  TimeField,
  useFormatter,
  useValidatedForm,
} from '../../ui';
import { buildSlotReplacementWrites } from './attendance-writes';
import {
  createSlotFormSchema,
  toSlotFormValues,
  toSlots,
  type SlotFormValues,
} from './slot-form-values';
import { useFieldChangeEffect } from './use-field-change-effect';
import { WeekdaysField } from './weekdays-field';

/** Whether `slot` applies both before `date` and on it. */
function canSplitSlot(slot: TimetableSlot, date: LocalDate): boolean {
  return slot.startDate < date && date <= (slot.endDate ?? MAX_DATE);
}

export function SlotFormScreen({ route }: RouteProps<'TimetableSlotForm'>): ReactNode {
  const { subjectId, slot } = route.params;
  const formatter = useFormatter();
  const { createId } = useServices();
  const commitWrites = useCommitWrites();
  const form = useValidatedForm(
    createSlotFormSchema(formatter.locale),
    toSlotFormValues(slot, formatter),
  );
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const [changeDate, endDate] = useWatch({ control, name: ['changeDate', 'endDate'] });
  const isScheduleEdited = [
    dirtyFields.weekdays,
    dirtyFields.startTime,
    dirtyFields.endTime,
    dirtyFields.classCount,
  ]
    .flat()
    .some(Boolean);
  const needsChangeDate =
    slot !== undefined && isScheduleEdited && canSplitSlot(slot, formatter.today);

  // Moving the start keeps the duration.
  useFieldChangeEffect(control, 'startTime', (startTime, previousStartTime) => {
    const durationMinutes =
      toMinuteOfDay(form.getValues('endTime')) - toMinuteOfDay(previousStartTime);
    const endMinute = clampNumber(
      toMinuteOfDay(startTime) + durationMinutes,
      0,
      MINUTES_PER_DAY - 1,
    );
    form.setValue('endTime', fromMinuteOfDay(endMinute), { shouldValidate: true });
  });
  useFieldChangeEffect(control, 'startDate', () => void form.trigger('endDate'));

  function buildSlotWrites(after: TimetableSlot): Write[] {
    if (!slot) return [buildSetWrite('timetableSlots', createId(), after)];
    if (needsChangeDate && canSplitSlot(after, changeDate))
      return buildSlotReplacementWrites(slot.id, createId(), { ...after, startDate: changeDate });
    return [buildDiffWrite('timetableSlots', slot.id, { before: slot, after })];
  }

  function saveSlots(values: SlotFormValues): Promise<boolean> {
    const slots = toSlots(values, subjectId, formatter.locale);
    return commitWrites(slots.flatMap(buildSlotWrites));
  }

  return (
    <FormScreen
      title={slot ? 'Edit weekly class' : 'New weekly class'}
      accent="attendance"
      form={form}
      onSave={saveSlots}
      onDelete={
        slot &&
        (() =>
          commitWrites([buildRemoveWrite('timetableSlots', slot.id)], {
            undoMessage: 'Weekly class deleted. Its marks are kept.',
          }))
      }
    >
      <Card>
        <WeekdaysField control={control} allowsMultiple={!slot} />
        <TextField
          control={control}
          name="classCount"
          label="Classes it counts as"
          inputMode="numeric"
          selectTextOnFocus
        />
      </Card>
      <RowGroup>
        <TimeField control={control} name="startTime" label="Starts" />
        <TimeField control={control} name="endTime" label="Ends" />
      </RowGroup>
      <RowGroup>
        {needsChangeDate && (
          <DateField
            control={control}
            name="changeDate"
            label="Change applies from"
            maxDate={endDate || undefined}
          />
        )}
        {!needsChangeDate && <DateField control={control} name="startDate" label="From" />}
        <DateField
          control={control}
          name="endDate"
          label="Until"
          minDate={needsChangeDate ? changeDate : undefined}
          isOptional
        />
      </RowGroup>
    </FormScreen>
  );
}
