import {
  findBrokenRecord,
  findPersonalRecords,
  findPreviousSet,
  getLatestSets,
  getSetNumber,
  listSetColumns,
  type SetColumn,
  type WorkoutExercise,
} from '@all-one/domain/workouts';
import type { PropsWithChildren, ReactNode } from 'react';
import { useProfile, useServices } from '../../../services';
import { Column, MAX_CONSTRAINED_FONT_SCALE, Row, Text, type TextProps } from '../../../ui';
import { useRestTimerActions } from '../rest-timer/use-rest-timer';
import { useExerciseHistory } from '../use-workouts';
import { SetRow } from './set-row';
import { tableStyles } from './set-table-layout';
import type { ExerciseActions } from './use-exercise-actions';

function HeaderCell(props: PropsWithChildren<TextProps>): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
      {...props}
    />
  );
}

function HeaderRow({ columns }: { columns: readonly SetColumn[] }): ReactNode {
  return (
    <Row aria-hidden>
      <HeaderCell style={tableStyles.numberColumn}>Set</HeaderCell>
      <HeaderCell align="left" style={tableStyles.previousColumn}>
        Previous
      </HeaderCell>
      {columns.map(({ field, unit }) => (
        <HeaderCell key={field} style={tableStyles.valueColumn}>
          {unit.label}
        </HeaderCell>
      ))}
      <HeaderCell style={tableStyles.doneColumn}>Done</HeaderCell>
    </Row>
  );
}

interface SetTableProps {
  exercise: WorkoutExercise;
  actions: ExerciseActions;
  startsRestTimer: boolean;
}

export function SetTable({ exercise, actions, startsRestTimer }: SetTableProps): ReactNode {
  const { id, name, sets, measure } = exercise;
  const { haptics } = useServices();
  const { startTimer } = useRestTimerActions();
  const columns = listSetColumns(useProfile().units, measure);
  const history = useExerciseHistory(name);
  const earlierExercises =
    history?.slice(history.findIndex((record) => record.id === id) + 1) ?? [];
  const previousSets = getLatestSets(earlierExercises);
  const earlierRecords = findPersonalRecords(earlierExercises);

  async function completeSet(index: number): Promise<void> {
    if (!(await actions.updateSet(index, { isPlanned: undefined }))) return;
    haptics.confirmWrite();
    if (startsRestTimer) await startTimer();
  }

  return (
    <Column gap="xs" style={tableStyles.table}>
      <HeaderRow columns={columns} />
      {sets.map((set, index) => (
        <SetRow
          // Sets have no id. With reindexCount in the key, no row keeps the typed text of another set.
          key={`${index}/${actions.reindexCount}`}
          exerciseName={name}
          setNumber={getSetNumber(sets, index)}
          set={set}
          previousSet={history && (findPreviousSet(sets, index, previousSets) ?? null)}
          brokenRecord={findBrokenRecord(sets, index, earlierRecords)}
          columns={columns}
          onChange={(patch) => actions.updateSet(index, patch)}
          onComplete={() => completeSet(index)}
          onDelete={() => actions.deleteSet(index)}
        />
      ))}
    </Column>
  );
}
