import { buildDiffWrite, buildSetWrite } from '@all-one/sync/store';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { RouteProps } from '../../navigation/stack';
import { useCommitWrites, useServices } from '../../services';
import {
  Card,
  DateField,
  FormScreen,
  Icon,
  RowGroup,
  SwitchRow,
  TextField,
  useFormatter,
  useValidatedForm,
} from '../../ui';
import {
  createSubjectFormSchema,
  toSubject,
  toSubjectFormValues,
  type SubjectFormValues,
} from './subject-form-values';
import { useFieldChangeEffect } from './use-field-change-effect';

export function SubjectFormScreen({ route }: RouteProps<'SubjectForm'>): ReactNode {
  const subject = route.params?.subject;
  const formatter = useFormatter();
  const { createId } = useServices();
  const commitWrites = useCommitWrites();
  const initialValues = toSubjectFormValues(subject, formatter);
  const form = useValidatedForm(createSubjectFormSchema(formatter), initialValues);
  const { control } = form;
  const { field: startingCountsSwitch } = useController({ control, name: 'hasStartingCounts' });

  useFieldChangeEffect(control, 'presentCount', () => {
    if (form.getValues('totalCount') !== '') void form.trigger('totalCount');
  });

  function saveSubject(values: SubjectFormValues): Promise<boolean> {
    const after = toSubject(values, formatter.locale);
    if (!subject) return commitWrites([buildSetWrite('subjects', createId(), after)]);
    const before = toSubject(initialValues, formatter.locale);
    return commitWrites([buildDiffWrite('subjects', subject.id, { before, after })]);
  }

  return (
    <FormScreen
      title={subject ? 'Edit subject' : 'New subject'}
      accent="attendance"
      form={form}
      onSave={saveSubject}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Subject name"
          placeholder="Biology, History…"
          autoCapitalize="words"
          autoFocus={!subject}
        />
        <TextField
          control={control}
          name="requiredPercent"
          label="Required attendance"
          suffix="%"
          inputMode="numeric"
          selectTextOnFocus
        />
      </Card>
      <RowGroup>
        <DateField control={control} name="termEndDate" label="Term ends" isOptional />
        <SwitchRow
          leading={<Icon name="counter" size={22} color="textSecondary" />}
          title="Starting counts"
          subtitle="Joining mid-term? Enter your attendance so far."
          isOn={startingCountsSwitch.value}
          onChange={startingCountsSwitch.onChange}
        />
      </RowGroup>
      {startingCountsSwitch.value && (
        <>
          <Card>
            <TextField
              control={control}
              name="presentCount"
              label="Classes attended"
              inputMode="numeric"
            />
            <TextField
              control={control}
              name="totalCount"
              label="Classes held"
              inputMode="numeric"
            />
          </Card>
          <RowGroup>
            <DateField
              control={control}
              name="asOfDate"
              label="Up to and including"
              maxDate={formatter.today}
            />
          </RowGroup>
        </>
      )}
    </FormScreen>
  );
}
