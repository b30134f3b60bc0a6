import { countDaysInRange } from '@all-one/domain/dates';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../navigation/stack';
import { useRecords } from '../../services';
import { EmptyState, LinkRow, Screen, SectionedList, useFormatter } from '../../ui';

export function HolidaysScreen({ navigation }: RouteProps<'Holidays'>): ReactNode {
  const { today, formatCount, formatDateRange, formatRelativeDate } = useFormatter();
  const holidays = useRecords('holidays');

  return (
    <Screen
      title="Holidays"
      accent="attendance"
      floatingButton={{ label: 'New holiday', onPress: () => navigation.navigate('HolidayForm') }}
    >
      <SectionedList
        sections={
          holidays && [
            {
              key: 'upcoming',
              title: 'Now and upcoming',
              items: holidays.filter(({ endDate }) => endDate >= today),
            },
            {
              key: 'past',
              title: 'Past',
              items: holidays.filter(({ endDate }) => endDate < today).reverse(),
            },
          ]
        }
        renderItem={(holiday) => (
          <LinkRow
            title={holiday.name}
            subtitle={
              holiday.startDate === holiday.endDate
                ? formatRelativeDate(holiday.startDate)
                : formatDateRange(holiday)
            }
            value={formatCount(countDaysInRange(holiday), 'day')}
            onPress={() => navigation.navigate('HolidayForm', { holiday })}
          />
        )}
        emptyState={
          <EmptyState
            icon="beach"
            title="No holidays yet"
            message="Add a day off or a break. Classes on those days count neither for nor against you."
          />
        }
      />
    </Screen>
  );
}
