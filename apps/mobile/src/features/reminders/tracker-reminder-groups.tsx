import type { TrackerReminderSettings } from '@all-one/domain/reminders';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useProfile } from '../../services';
import {
  AccentProvider,
  IconBadge,
  MAX_CONSTRAINED_FONT_SCALE,
  OptionRow,
  RowGroup,
  SwitchRow,
  TRACKER_STYLES,
  type Option,
} from '../../ui';
import { TimeRow } from './time-row';
import { useReminderActions } from './use-reminders';

const INTERVAL_OPTIONS: Option<number>[] = [
  { value: 30, label: '30 minutes' },
  { value: 60, label: '1 hour' },
  { value: 90, label: '90 minutes' },
  { value: 120, label: '2 hours' },
  { value: 180, label: '3 hours' },
  { value: 240, label: '4 hours' },
];
const LEAD_DAY_OPTIONS: Option<number>[] = [
  { value: 0, label: 'On the day' },
  { value: 1, label: '1 day before' },
  { value: 2, label: '2 days before' },
  { value: 3, label: '3 days before' },
  { value: 7, label: '1 week before' },
];

interface ReminderGroupProps extends PropsWithChildren {
  tracker: keyof TrackerReminderSettings;
  description: string;
  isEnabled: boolean;
}

function ReminderGroup({
  tracker,
  description,
  isEnabled,
  children,
}: ReminderGroupProps): ReactNode {
  const { updateReminder } = useReminderActions();
  const isHidden = useProfile().hiddenTrackers?.includes(tracker);
  const showsIcon = useWindowDimensions().fontScale <= MAX_CONSTRAINED_FONT_SCALE;
  const { title, icon } = TRACKER_STYLES[tracker];
  return (
    <AccentProvider accent={tracker}>
      <RowGroup>
        <SwitchRow
          title={title}
          subtitle={isHidden ? 'Paused while this tracker is hidden' : description}
          leading={showsIcon && <IconBadge name={icon} size={36} />}
          isOn={isEnabled}
          onChange={(isOn) => updateReminder(tracker, { isEnabled: isOn })}
        />
        {isEnabled && children}
      </RowGroup>
    </AccentProvider>
  );
}

export function TrackerReminderGroups({
  settings,
}: {
  settings: TrackerReminderSettings;
}): ReactNode {
  const { water, attendance, assignments, mood } = settings;
  const { updateReminder } = useReminderActions();
  return (
    <>
      <ReminderGroup
        tracker="water"
        description="Until you reach your daily goal"
        isEnabled={water.isEnabled}
      >
        <OptionRow
          icon="repeat"
          title="Every"
          options={INTERVAL_OPTIONS}
          value={water.intervalMinutes}
          onChange={(intervalMinutes) => updateReminder('water', { intervalMinutes })}
        />
        <TimeRow
          icon="weather-sunset-up"
          title="From"
          time={water.time}
          onChange={(time) => updateReminder('water', { time })}
        />
        <TimeRow
          icon="weather-night"
          title="Until"
          time={water.endTime}
          onChange={(endTime) => updateReminder('water', { endTime })}
        />
      </ReminderGroup>
      <ReminderGroup
        tracker="attendance"
        description="After each class in your timetable"
        isEnabled={attendance.isEnabled}
      />
      <ReminderGroup
        tracker="assignments"
        description="Before each one is due"
        isEnabled={assignments.isEnabled}
      >
        <OptionRow
          icon="calendar-outline"
          title="Day"
          options={LEAD_DAY_OPTIONS}
          value={assignments.leadDayCount}
          onChange={(leadDayCount) => updateReminder('assignments', { leadDayCount })}
        />
        <TimeRow
          title="Remind at"
          time={assignments.time}
          onChange={(time) => updateReminder('assignments', { time })}
        />
      </ReminderGroup>
      <ReminderGroup
        tracker="mood"
        description="Daily, unless you have logged one"
        isEnabled={mood.isEnabled}
      >
        <TimeRow
          title="Ask at"
          time={mood.time}
          onChange={(time) => updateReminder('mood', { time })}
        />
      </ReminderGroup>
    </>
  );
}
