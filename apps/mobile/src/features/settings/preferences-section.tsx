import { fromMinuteOfDay, listWeekdays } from '@all-one/domain/dates';
import { MAX_DAY_START_HOUR } from '@all-one/domain/profile';
import { UNIT_SYSTEMS } from '@all-one/domain/units';
import type { ReactNode } from 'react';
import { useProfile, useUpdateProfile } from '../../services';
import {
  buildOptions,
  CurrencySheet,
  OptionRow,
  PickerRow,
  RowGroup,
  SectionHeader,
  useFormatter,
} from '../../ui';

const UNIT_OPTIONS = buildOptions(UNIT_SYSTEMS, { metric: 'Metric', imperial: 'Imperial' });
const MONDAY = 1;

export function PreferencesSection({ disabled }: { disabled: boolean }): ReactNode {
  const { formatWeekday, formatTime } = useFormatter();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const weekStartOptions = listWeekdays(MONDAY).map((value) => ({
    value,
    label: formatWeekday(value, 'longWeekday'),
  }));
  const dayStartOptions = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
    value: hour,
    label: hour === 0 ? 'Midnight' : formatTime(fromMinuteOfDay(hour * 60)),
  }));

  return (
    <>
      <SectionHeader title="Preferences" />
      <RowGroup>
        <OptionRow
          icon="ruler"
          title="Units"
          options={UNIT_OPTIONS}
          value={profile.units}
          onChange={(units) => updateProfile({ units })}
          disabled={disabled}
        />
        <PickerRow
          icon="cash-multiple"
          title="Currency"
          subtitle="For new amounts"
          value={profile.currency}
          disabled={disabled}
          renderPicker={(closePicker) => (
            <CurrencySheet
              value={profile.currency}
              onChange={(currency) => updateProfile({ currency })}
              onClose={closePicker}
            />
          )}
        />
        <OptionRow
          icon="calendar-week-begin-outline"
          title="Week starts on"
          options={weekStartOptions}
          value={profile.weekStart}
          onChange={(weekStart) => updateProfile({ weekStart })}
          disabled={disabled}
        />
        <OptionRow
          icon="weather-night"
          title="Day starts at"
          subtitle="Earlier entries count for the day before (not steps)"
          options={dayStartOptions}
          value={profile.dayStartHour}
          onChange={(dayStartHour) => updateProfile({ dayStartHour })}
          disabled={disabled}
        />
      </RowGroup>
    </>
  );
}
