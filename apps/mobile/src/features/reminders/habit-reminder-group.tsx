import { sortHabits } from '@all-one/domain/habits';
import type { ReminderSettings } from '@all-one/domain/reminders';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useProfile, useRecords } from '../../services';
import { IconButton, LinkRow, RowGroup, SectionHeader } from '../../ui';
import { TimeRow } from './time-row';
import { useReminderActions } from './use-reminders';

interface HabitReminderGroupProps {
  settings: ReminderSettings;
  /** Limits the group to one habit. */
  habitId?: string;
}

export function HabitReminderGroup({ settings, habitId }: HabitReminderGroupProps): ReactNode {
  const navigation = useAppNavigation();
  const { setHabitTime } = useReminderActions();
  const isHidden = useProfile().hiddenTrackers?.includes('habits');
  const habits = useRecords('habits', habitId ? { ids: [habitId] } : {})?.filter(
    (habit) => !habit.isArchived,
  );
  if (!habits) return null;

  return (
    <>
      <SectionHeader
        title="Habits"
        trailingText={isHidden ? 'Paused while hidden' : 'On days when due'}
      />
      <RowGroup>
        {habits.length === 0 && (
          <LinkRow
            title="Add a habit"
            subtitle="Each habit can have its own time"
            onPress={() => navigation.navigate('HabitForm')}
          />
        )}
        {sortHabits(habits).map(({ id, name }) => {
          const time = settings.timeByHabitId.get(id);
          return (
            <TimeRow
              key={id}
              icon={time ? 'bell-ring-outline' : 'bell-off-outline'}
              title={name}
              time={time}
              onChange={(newTime) => setHabitTime(id, newTime)}
              control={
                time && (
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    accessibilityLabel={`Turn off the reminder for ${name}`}
                    onPress={() => setHabitTime(id, null)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
