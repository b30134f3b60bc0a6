import { groupBy } from '@all-one/domain/arrays';
import type { LocalDate } from '@all-one/domain/dates';
import type { Formatter } from '../format';
import type { ListSection } from './sectioned-list';

/** One section per date, in the order of `items`. */
export function buildDateSections<Item extends { date: LocalDate }>(
  items: readonly Item[],
  formatter: Formatter,
  getTrailingText?: (itemsOfDate: Item[], date: LocalDate) => string,
): ListSection<Item>[] {
  return Array.from(
    groupBy(items, (item) => item.date),
    ([date, itemsOfDate]) => ({
      key: date,
      title: formatter.formatRelativeDate(date),
      trailingText: getTrailingText?.(itemsOfDate, date),
      items: itemsOfDate,
    }),
  );
}
