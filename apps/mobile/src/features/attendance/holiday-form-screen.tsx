import { holidayNameSchema, type Holiday } from '@all-one/domain/attendance';
import { localDateSchema } from '@all-one/domain/validation';
import { buildDiffWrite, buildRemoveWrite, buildSetWrite } from '@all-one/sync/store';
import type { ReactNode } from 'react';
import { object, ref } from 'yup';
import type { RouteProps } from '../../navigation/stack';
import { useCommitWrites, useServices, useToday } from '../../services';
import { Card, DateField, FormScreen, RowGroup, TextField, useValidatedForm } from '../../ui';
import { useFieldChangeEffect } from './use-field-change-effect';

const formSchema = object({
  name: holidayNameSchema,
  startDate: localDateSchema.required(),
  endDate: localDateSchema
    .required()
    .test(
      'min',
      'Pick the first day or a later one',
      (date, context) => date >= context.resolve(ref<string>('startDate')),
    ),
});

export function HolidayFormScreen({ route }: RouteProps<'HolidayForm'>): ReactNode {
  const holiday = route.params?.holiday;
  const { createId } = useServices();
  const commitWrites = useCommitWrites();
  const today = useToday();
  const form = useValidatedForm(formSchema, {
    name: holiday?.name ?? 'Holiday',
    startDate: holiday?.startDate ?? today,
    endDate: holiday?.endDate ?? today,
  });

  useFieldChangeEffect(form.control, 'startDate', (startDate) => {
    if (form.getValues('endDate') < startDate) form.setValue('endDate', startDate);
    void form.trigger('endDate');
  });

  function saveHoliday(after: Holiday): Promise<boolean> {
    return commitWrites([
      holiday
        ? buildDiffWrite('holidays', holiday.id, { before: holiday, after })
        : buildSetWrite('holidays', createId(), after),
    ]);
  }

  return (
    <FormScreen
      title={holiday ? 'Edit holiday' : 'New holiday'}
      accent="attendance"
      form={form}
      onSave={saveHoliday}
      onDelete={
        holiday &&
        (() =>
          commitWrites([buildRemoveWrite('holidays', holiday.id)], {
            undoMessage: `Deleted ${holiday.name}`,
          }))
      }
    >
      <Card>
        <TextField control={form.control} name="name" label="Name" selectTextOnFocus />
      </Card>
      <RowGroup>
        <DateField control={form.control} name="startDate" label="First day" />
        <DateField control={form.control} name="endDate" label="Last day" />
      </RowGroup>
    </FormScreen>
  );
}
