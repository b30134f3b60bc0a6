import { normalizeName } from './normalize-name';

/** No abbreviation means different months in two of these. Finnish ("mar") and Croatian ("lis") would break that. */
const LOCALES = 'en de es fr it nl pt pl ru uk tr sv da nb ro hu id'.split(' ');
const MIN_PREFIX_LENGTH = 3;

const monthNamesByLocale = new Map<string, string[][]>();

/** For each month, the words of its short and long names as they read inside a date. */
function getMonthNames(locale: string): string[][] {
  const cachedNames = monthNamesByLocale.get(locale);
  if (cachedNames) return cachedNames;
  const formats = (['short', 'long'] as const).map(
    (month) => new Intl.DateTimeFormat(locale, { day: 'numeric', month, timeZone: 'UTC' }),
  );
  const names = Array.from({ length: 12 }, (_, monthIndex) =>
    formats.flatMap((format) =>
      normalizeName(format.format(Date.UTC(2001, monthIndex, 15))).split(' '),
    ),
  );
  monthNamesByLocale.set(locale, names);
  return names;
}

/** From 1 to 12, or undefined unless `word` is the start of one month's name. */
export function findMonthNumber(word: string): number | undefined {
  const prefix = normalizeName(word);
  if (prefix.length < MIN_PREFIX_LENGTH) return undefined;
  for (const locale of LOCALES) {
    const monthNumbers = getMonthNames(locale).flatMap((names, monthIndex) =>
      names.some((name) => name.startsWith(prefix)) ? [monthIndex + 1] : [],
    );
    if (monthNumbers.length === 1) return monthNumbers[0];
  }
  return undefined;
}
