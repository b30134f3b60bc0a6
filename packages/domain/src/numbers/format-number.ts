// Constructing an Intl formatter costs far more than calling one.
const formatCache = new Map<string, Intl.NumberFormat>();

export function getNumberFormat(
  locale: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const cacheKey = locale + JSON.stringify(options);
  const format = formatCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatCache.set(cacheKey, format);
  return format;
}

export function formatNumber(value: number, locale: string, maxFractionDigits: number = 0): string {
  return getNumberFormat(locale, { maximumFractionDigits: maxFractionDigits }).format(value);
}

/** The initial text of a number field: no grouping, so that editing a digit keeps it valid. */
export function formatNumberInput(value: number | undefined, locale: string): string {
  if (value === undefined) return '';
  return getNumberFormat(locale, { maximumFractionDigits: 3, useGrouping: false }).format(value);
}

/** 12000 as "12k". Hermes on iOS lacks Intl's compact notation. */
export function formatCompactNumber(value: number, locale: string): string {
  if (value >= 1_000_000) return `${formatNumber(value / 1_000_000, locale, 2)}M`;
  if (value >= 1000) return `${formatNumber(value / 1000, locale, 2)}k`;
  return formatNumber(value, locale, 2);
}

export function pluralizeNoun(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}
