import { assignmentTitleSchema } from '@all-one/domain/assignments';
import { addDays } from '@all-one/domain/dates';
import { localDateSchema, toOptionalText } from '@all-one/domain/validation';
import type { ReactNode } from 'react';
import { object, string } from 'yup';
import type { RouteProps } from '../../navigation/stack';
import { useRecords, useToday } from '../../services';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  FormScreen,
  RowGroup,
  TextField,
  useValidatedForm,
} from '../../ui';
import { useAssignmentActions } from './use-assignments';

const formSchema = object({
  title: assignmentTitleSchema,
  subjectId: string().defined(),
  dueDate: localDateSchema.required(),
});

export function AssignmentFormScreen({
  navigation,
  route,
}: RouteProps<'AssignmentForm'>): ReactNode {
  const assignment = route.params?.assignment;
  const { saveAssignment, deleteAssignment } = useAssignmentActions();
  const today = useToday();
  const subjectOptions = (useRecords('subjects') ?? [])
    .filter(({ id, archivedDate }) => !archivedDate || id === assignment?.subjectId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const form = useValidatedForm(formSchema, {
    title: assignment?.title ?? '',
    subjectId: assignment?.subjectId ?? '',
    dueDate: assignment?.dueDate ?? addDays(today, 1),
  });

  return (
    <FormScreen
      title={assignment ? 'Edit assignment' : 'New assignment'}
      accent="assignments"
      form={form}
      onSave={(values) =>
        saveAssignment(assignment, { ...values, subjectId: toOptionalText(values.subjectId) })
      }
      onDelete={assignment && (() => deleteAssignment(assignment))}
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Essay, lab report…"
          autoFocus={!assignment}
        />
      </Card>
      <RowGroup>
        <DateField control={form.control} name="dueDate" label="Due date" />
      </RowGroup>
      <Card>
        <ChoiceField
          control={form.control}
          name="subjectId"
          label="Subject (optional)"
          options={[{ value: '', label: 'No subject' }, ...subjectOptions]}
        />
        <Button
          variant="text"
          icon="plus"
          label="New subject"
          onPress={() => navigation.navigate('SubjectForm')}
        />
      </Card>
    </FormScreen>
  );
}
