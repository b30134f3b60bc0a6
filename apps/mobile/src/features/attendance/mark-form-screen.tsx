import {
  CLASS_COUNT_RANGE,
  getExclusionReason,
  MARK_STATUSES,
  markStatusSchema,
} from '@all-one/domain/attendance';
import type { LocalDate } from '@all-one/domain/dates';
import { formatNumberInput, parseValidNumber } from '@all-one/domain/numbers';
import { createInputSchema, createNumberInputSchema } from '@all-one/domain/validation';
import { buildDiffWrite, buildSetWrite } from '@all-one/sync/store';
import { useEffect, type ReactNode } from 'react';
import { object, type InferType } from 'yup';
import type { RouteProps } from '../../navigation/stack';
import { useCommitWrites, useRecords, useServices } from '../../services';
import {
  buildOptions,
  Card,
  ChoiceField,
  DateField,
  FormScreen,
  ListRow,
  RowGroup,
  TextField,
  useFormatter,
  useValidatedForm,
} from '../../ui';
import { EXCLUSION_PHRASES, STATUS_LABELS } from './attendance-text';
import { useMarkActions } from './use-mark-actions';

export function MarkFormScreen({ route }: RouteProps<'AttendanceMarkForm'>): ReactNode {
  const { subject, mark } = route.params;
  const { locale, today, formatRelativeDate, formatTime } = useFormatter();
  const { createId } = useServices();
  const { deleteMark } = useMarkActions();
  const commitWrites = useCommitWrites();
  const holidays = useRecords('holidays');

  function getDateError(date: LocalDate): string | undefined {
    if (date === mark?.date) return undefined;
    const exclusionReason = getExclusionReason(date, subject, holidays ?? []);
    return exclusionReason && `This day is ${EXCLUSION_PHRASES[exclusionReason]}. Pick another.`;
  }

  const schema = object({
    status: markStatusSchema,
    classCount: createNumberInputSchema({ ...CLASS_COUNT_RANGE, locale }),
    date: createInputSchema(getDateError),
  });
  const form = useValidatedForm(schema, {
    status: mark?.status ?? 'present',
    classCount: formatNumberInput(mark?.classCount ?? 1, locale),
    date: mark?.date ?? today,
  });
  const { control, trigger } = form;
  // The default date can itself be excluded, so its error must show before the field is touched.
  useEffect(() => void trigger('date'), [holidays, trigger]);

  function saveMark({ status, classCount, date }: InferType<typeof schema>): Promise<boolean> {
    const after = {
      subjectId: subject.id,
      status,
      date,
      classCount: parseValidNumber(classCount, locale),
    };
    return commitWrites([
      mark
        ? buildDiffWrite('attendanceMarks', mark.id, { before: mark, after })
        : buildSetWrite('attendanceMarks', createId(), after),
    ]);
  }

  return (
    <FormScreen
      title={mark ? 'Edit class' : 'Log a class'}
      accent="attendance"
      form={form}
      onSave={saveMark}
      onDelete={mark && (() => deleteMark(mark))}
    >
      <Card>
        <ChoiceField
          control={control}
          name="status"
          label={subject.name}
          options={buildOptions(MARK_STATUSES, STATUS_LABELS)}
        />
        <TextField
          control={control}
          name="classCount"
          label="Classes it counts as"
          inputMode="numeric"
          selectTextOnFocus
        />
      </Card>
      <RowGroup>
        {/* The date of a timetabled class is part of its mark's id, so it is read-only. */}
        {mark?.startTime ? (
          <ListRow title={formatRelativeDate(mark.date)} value={formatTime(mark.startTime)} />
        ) : (
          <DateField control={control} name="date" label="Date" maxDate={today} />
        )}
      </RowGroup>
    </FormScreen>
  );
}
