import type { LocalDate } from '@all-one/domain/dates';
import { RowError } from '../import-error';
import type { PreviewBuilder } from '../preview-builder';
import {
  DATE_ORDERS,
  parseDateCandidates,
  splitDateTime,
  type DateCandidates,
  type DateOrder,
} from './date-text';

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

function resolveDateOrder(
  candidatesByText: ReadonlyMap<string, DateCandidates>,
  builder: PreviewBuilder,
): DateOrder {
  const dates = [...candidatesByText].filter(([, candidates]) =>
    Object.values(candidates).some(Boolean),
  );
  const countValidDates = (order: DateOrder): number =>
    dates.filter(([, candidates]) => candidates[order]).length;
  const maxCount = Math.max(...DATE_ORDERS.map(countValidDates));
  const bestOrders = DATE_ORDERS.filter((order) => countValidDates(order) === maxCount);
  // When no order fits every date, the file mixes orders, and each one that fits any date is possible.
  const possibleOrders =
    maxCount === dates.length ? bestOrders : DATE_ORDERS.filter(countValidDates);
  const [firstOrder = 'dayFirst'] = bestOrders;
  const [ambiguousText] =
    dates.find(([, candidates]) =>
      possibleOrders.some((order) => candidates[order] !== candidates[firstOrder]),
    ) ?? [];
  if (ambiguousText === undefined) return firstOrder;

  const prefersMonthFirst =
    /-(US|PH)\b/.test(builder.context.locale) && !ambiguousText.includes('.');
  return builder.askQuestion({
    id: 'dateOrder',
    kind: 'choice',
    prompt: `How are dates like ${ambiguousText} written?`,
    options: possibleOrders.map((value) => ({ value, label: ORDER_LABELS[value] })),
    suggestedAnswer:
      prefersMonthFirst && bestOrders.includes('monthFirst') ? 'monthFirst' : firstOrder,
  });
}

/** A parser for any of `texts`, which together decide the order of day and month. It ignores a time of day. */
export function createDateParser(
  texts: readonly string[],
  builder: PreviewBuilder,
): (text: string) => LocalDate {
  const dateTexts = new Set(texts.map((text) => splitDateTime(text).dateText));
  const candidatesByText = new Map(
    [...dateTexts].map((dateText) => [dateText, parseDateCandidates(dateText)]),
  );
  const order = resolveDateOrder(candidatesByText, builder);
  return (text) => {
    const date = candidatesByText.get(splitDateTime(text).dateText)?.[order];
    if (!date) throw new RowError(text ? `“${text}” can’t be read as a date` : 'It has no date');
    return date;
  };
}
