import { parseNumber } from '@all-one/domain/numbers';
import { RowError } from '../import-error';
import type { PreviewBuilder } from '../preview-builder';

const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_SEPARATOR = /([.,])(?:\d{1,2}|\d{4,})$|^-?0([.,])\d+$/;

type DecimalSeparator = '.' | ',';

function resolveDecimalSeparator(
  texts: readonly string[],
  builder: PreviewBuilder,
): DecimalSeparator {
  const ambiguousText = texts.find((text) => AMBIGUOUS_NUMBER.test(text));
  if (ambiguousText === undefined) return '.';
  const separators = new Set(
    texts.flatMap((text) => DECIMAL_SEPARATOR.exec(text)?.slice(1).filter(Boolean) ?? []),
  );
  if (separators.size === 1) return separators.has(',') ? ',' : '.';

  const formatLabel = (separator: DecimalSeparator): string =>
    ambiguousText.includes(separator)
      ? `About ${Math.round(Number(ambiguousText.replace(',', '.')))}`
      : ambiguousText.replace(/[.,]/, '');
  return builder.askQuestion<DecimalSeparator>({
    id: 'decimalSeparator',
    kind: 'choice',
    prompt: `How much is ${ambiguousText}?`,
    options: [
      { value: '.', label: formatLabel('.') },
      { value: ',', label: formatLabel(',') },
    ],
    suggestedAnswer: parseNumber('1,500', builder.context.locale) === 1500 ? '.' : ',',
  });
}

/** A parser for any of `texts`, which together decide whether "1,250" has a decimal comma. */
export function createNumberParser(
  texts: readonly string[],
  builder: PreviewBuilder,
): (text: string) => number {
  const locale = resolveDecimalSeparator(texts, builder) === '.' ? 'en-US' : 'de-DE';
  const valueByText = new Map([...new Set(texts)].map((text) => [text, parseNumber(text, locale)]));
  return (text) => {
    const value = valueByText.get(text) ?? null;
    if (value === null) throw new RowError(`“${text}” isn’t a number`);
    return value;
  };
}
