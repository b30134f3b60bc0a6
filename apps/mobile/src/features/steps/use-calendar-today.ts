import { toLocalDate, type LocalDate } from '@all-one/domain/dates';
import { useNow } from '../../services';

/** Steps count from midnight, whatever the profile's `dayStartHour` is. */
export function useCalendarToday(): LocalDate {
  return toLocalDate(useNow());
}
