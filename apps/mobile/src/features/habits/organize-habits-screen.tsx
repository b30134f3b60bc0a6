import type { StoredRecord } from '@all-one/domain/collections';
import { sortHabits } from '@all-one/domain/habits';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useCommitWrites, useRecords } from '../../services';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Row,
  Screen,
  SectionedList,
  useFormatter,
} from '../../ui';
import { formatRules } from './habit-text';
import { buildHabitOrderWrites } from './habit-writes';
import { useHabitActions } from './use-habit-actions';

export function OrganizeHabitsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const commitWrites = useCommitWrites();
  const { toggleArchived } = useHabitActions();
  const habits = useRecords('habits');
  const sortedHabits = sortHabits(habits ?? []);
  const activeHabits = sortedHabits.filter((habit) => !habit.isArchived);
  const archivedHabits = sortedHabits.filter((habit) => habit.isArchived);

  function moveHabit(habit: StoredRecord<'habits'>, offset: number): void {
    const orderedHabits = activeHabits.filter(({ id }) => id !== habit.id);
    orderedHabits.splice(activeHabits.indexOf(habit) + offset, 0, habit);
    void commitWrites(buildHabitOrderWrites(orderedHabits));
  }

  function renderControls(habit: StoredRecord<'habits'>): ReactNode {
    if (habit.isArchived)
      return (
        <Button
          variant="text"
          label="Restore"
          accessibilityLabel={`Restore ${habit.name}`}
          onPress={() => toggleArchived(habit)}
        />
      );
    return (
      <Row>
        <IconButton
          icon="arrow-up"
          accessibilityLabel={`Move ${habit.name} up`}
          disabled={habit === activeHabits[0]}
          onPress={() => moveHabit(habit, -1)}
        />
        <IconButton
          icon="arrow-down"
          accessibilityLabel={`Move ${habit.name} down`}
          disabled={habit === activeHabits.at(-1)}
          onPress={() => moveHabit(habit, 1)}
        />
        <IconButton
          icon="archive-outline"
          color="textSecondary"
          accessibilityLabel={`Archive ${habit.name}`}
          onPress={() => toggleArchived(habit)}
        />
      </Row>
    );
  }

  return (
    <Screen title="Organize habits" accent="habits">
      <SectionedList
        sections={
          habits && [
            { key: 'active', items: activeHabits },
            { key: 'archived', title: 'Archived', items: archivedHabits },
          ]
        }
        renderItem={(habit) => (
          <ListRow
            title={habit.name}
            subtitle={formatRules(habit, formatter)}
            control={renderControls(habit)}
            onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
          />
        )}
        emptyState={
          <EmptyState icon="calendar-check" title="No habits" message="Go back to add one." />
        }
      />
    </Screen>
  );
}
