import { hasEnabledReminder } from '@all-one/domain/reminders';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { useProfile } from '../../services';
import { Icon, LinkRow, PickerRow, RowGroup, SectionHeader } from '../../ui';
import { AppLockRow } from '../app-lock';
import { TrackersSheet } from '../home';
import { useReminderSettings } from '../reminders';

export function AppSection({ disabled }: { disabled: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const reminderSettings = useReminderSettings();
  const hiddenCount = useProfile().hiddenTrackers?.length ?? 0;
  return (
    <>
      <SectionHeader title="App" />
      <RowGroup>
        <LinkRow
          leading={<Icon name="bell-outline" size={22} color="textSecondary" />}
          title="Reminders"
          value={reminderSettings && (hasEnabledReminder(reminderSettings) ? 'On' : 'Off')}
          disabled={disabled}
          onPress={() => navigation.navigate('Reminders')}
        />
        <PickerRow
          icon="view-grid-outline"
          title="Trackers"
          value={hiddenCount === 0 ? 'All shown' : `${hiddenCount} hidden`}
          disabled={disabled}
          renderPicker={(closePicker) => <TrackersSheet onClose={closePicker} />}
        />
        <AppLockRow />
      </RowGroup>
    </>
  );
}
