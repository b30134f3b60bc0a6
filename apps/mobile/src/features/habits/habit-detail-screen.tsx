import { getHabitDay } from '@all-one/domain/habits';
import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useCloseWhenDeleted } from '../../navigation/use-close-when-deleted';
import { useCommitWrites, useToday } from '../../services';
import { ActionSheet, Button, IconButton, Row, Screen, ScrollContent } from '../../ui';
import { HabitCalendarCard } from './habit-calendar-card';
import { HabitDaySheet, type HabitDaySelection } from './habit-day-sheet';
import { HabitReminderLink } from './habit-reminder-link';
import {
  HabitStreakCard,
  LongestStreaksCard,
  WeekdayCompletionCard,
} from './habit-statistics-cards';
import { buildHabitCheckWrite } from './habit-writes';
import { useHabitActions } from './use-habit-actions';
import { useHabitDetail } from './use-habit-detail';

function TodayButtons({
  habit,
  day,
  onEdit,
}: HabitDaySelection & { onEdit: () => void }): ReactNode {
  const commitWrites = useCommitWrites();
  const today = useToday();
  const markDone = (): Promise<boolean> => commitWrites([buildHabitCheckWrite(habit.id, today)]);
  const skipToday = (): Promise<boolean> =>
    commitWrites([buildHabitCheckWrite(habit.id, today, { isSkipped: true })], {
      undoMessage: 'Skipped today',
    });

  if (day.status === 'done')
    return <Button size="large" icon="check" label="Done today" onPress={onEdit} />;
  if (day.status === 'skipped')
    return <Button size="large" icon="debug-step-over" label="Skipped today" onPress={onEdit} />;
  return (
    <Row wraps gap="sm">
      <Button size="large" label="Skip" accessibilityLabel="Skip today" onPress={skipToday} />
      <Button
        fills
        variant="filled"
        size="large"
        label={habit.target ? 'Log today' : 'Mark done today'}
        onPress={habit.target ? onEdit : markDone}
      />
    </Row>
  );
}

export function HabitDetailScreen({ route, navigation }: RouteProps<'HabitDetail'>): ReactNode {
  const today = useToday();
  const { history, statistics } = useHabitDetail(route.params.habitId);
  const { toggleArchived, deleteHabit } = useHabitActions();
  const [selection, setSelection] = useState<HabitDaySelection | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useCloseWhenDeleted(history);
  if (!history) return <Screen title="" accent="habits" />;

  const { habit } = history;
  const todaySelection = { habit, day: getHabitDay(history, today, today) };
  return (
    <Screen
      title={habit.name}
      accent="habits"
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel="Edit habit"
            onPress={() => navigation.navigate('HabitForm', { habit })}
          />
          <IconButton
            icon="dots-vertical"
            accessibilityLabel="More actions"
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      footer={
        todaySelection.day.status !== 'unscheduled' && (
          <TodayButtons {...todaySelection} onEdit={() => setSelection(todaySelection)} />
        )
      }
    >
      <ScrollContent>
        <HabitStreakCard habit={habit} statistics={statistics} />
        <HabitCalendarCard history={history} onEditDay={setSelection} />
        {!habit.isArchived && <HabitReminderLink habitId={habit.id} />}
        {statistics && statistics.streaks.ranked.length > 0 && (
          <>
            <LongestStreaksCard streaks={statistics.streaks} />
            <WeekdayCompletionCard completions={statistics.weekdayCompletions} />
          </>
        )}
      </ScrollContent>
      {selection && <HabitDaySheet {...selection} onClose={() => setSelection(null)} />}
      {isMenuOpen && (
        <ActionSheet
          title={habit.name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: habit.isArchived ? 'Restore habit' : 'Archive habit',
              icon: 'archive-outline',
              onPress: () => toggleArchived(habit),
            },
            {
              label: 'Delete habit',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteHabit(habit),
            },
          ]}
        />
      )}
    </Screen>
  );
}
