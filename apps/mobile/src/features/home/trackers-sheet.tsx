import { TRACKER_NAMES, type TrackerName } from '@all-one/domain/trackers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile, useUpdateProfile } from '../../services';
import { Icon, Sheet, spacing, SwitchRow, Text, TRACKER_STYLES } from '../../ui';

export function TrackersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { hiddenTrackers = [] } = useProfile();
  const updateProfile = useUpdateProfile();

  function setTrackerShown(tracker: TrackerName, isShown: boolean): Promise<boolean> {
    const otherTrackers = hiddenTrackers.filter((hiddenTracker) => hiddenTracker !== tracker);
    return updateProfile({ hiddenTrackers: isShown ? otherTrackers : [...otherTrackers, tracker] });
  }

  return (
    <Sheet title="Show on Home" onClose={onClose}>
      <Text variant="label" weight="regular" color="textSecondary">
        A hidden tracker keeps its entries, and its reminders pause.
      </Text>
      <View style={{ marginHorizontal: -spacing.lg }}>
        {TRACKER_NAMES.map((tracker) => (
          <SwitchRow
            key={tracker}
            title={TRACKER_STYLES[tracker].title}
            leading={<Icon name={TRACKER_STYLES[tracker].icon} size={22} color={tracker} />}
            isOn={!hiddenTrackers.includes(tracker)}
            onChange={(isShown) => setTrackerShown(tracker, isShown)}
          />
        ))}
      </View>
    </Sheet>
  );
}
