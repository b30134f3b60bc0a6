import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useRecord } from '../../services';
import { Icon, LinkRow, RowGroup, useFormatter } from '../../ui';

export function HabitReminderLink({ habitId }: { habitId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatter();
  const reminder = useRecord('habitReminders', habitId);
  return (
    <RowGroup>
      <LinkRow
        leading={<Icon name="bell-outline" size={22} />}
        title="Reminder"
        value={reminder === null ? 'Off' : reminder && formatTime(reminder.time)}
        onPress={() => navigation.navigate('Reminders', { habitId })}
      />
    </RowGroup>
  );
}
