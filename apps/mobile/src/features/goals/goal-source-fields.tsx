import { GOAL_SOURCES, type GoalFormValues } from '@all-one/domain/goals';
import { sortHabits } from '@all-one/domain/habits';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useRecords } from '../../services';
import { buildOptions, DateField, OptionRow, RowGroup } from '../../ui';
import { SOURCE_LABELS } from './goal-labels';

const SOURCE_OPTIONS = buildOptions(['manual', ...GOAL_SOURCES], {
  manual: 'By hand',
  ...SOURCE_LABELS,
});

export function GoalSourceFields({
  control,
  isEditing,
}: {
  control: Control<GoalFormValues>;
  isEditing: boolean;
}): ReactNode {
  const { field: source } = useController({ control, name: 'source' });
  const { field: habitId } = useController({ control, name: 'habitId' });
  const habits = sortHabits(useRecords('habits') ?? []).filter(
    (habit) => !habit.isArchived || habit.id === habitId.value,
  );
  const isLinked = source.value !== 'manual';
  const missingHabitMessage =
    habits.length === 0 ? 'Add a habit in Habits first' : 'Choose the habit to count';
  if (isEditing && !isLinked) return null;

  return (
    <RowGroup>
      <OptionRow
        icon="link-variant"
        title="Counted"
        subtitle={isLinked ? 'By itself, from the start date' : 'Or let another tracker count it'}
        options={SOURCE_OPTIONS}
        value={source.value}
        onChange={source.onChange}
        disabled={isEditing}
      />
      {source.value === 'habitChecks' && (
        <OptionRow
          icon="calendar-check-outline"
          title="Habit"
          options={habits.map(({ id, name }) => ({ value: id, label: name }))}
          value={habitId.value}
          onChange={habitId.onChange}
          errorMessage={habitId.value ? undefined : missingHabitMessage}
          disabled={habits.length === 0}
        />
      )}
      {isLinked && <DateField control={control} name="startDate" label="Start date" />}
    </RowGroup>
  );
}
