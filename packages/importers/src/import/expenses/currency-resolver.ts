import { isCurrencyCode, type CurrencyCode } from '@all-one/domain/money';
import { RowError } from '../import-error';
import type { PreviewBuilder } from '../preview-builder';
import { isCurrencyText } from './amount-text';

/** The first currency is the suggestion for a user whose own is not in the list. */
const CURRENCIES_BY_SYMBOL = new Map([
  ['€', ['EUR']],
  ['£', ['GBP']],
  ['₹', ['INR']],
  ['R$', ['BRL']],
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP']],
  ['¥', ['JPY', 'CNY']],
  ['RS', ['INR', 'PKR', 'LKR', 'NPR']],
]);

/** The code or symbol that ends a column name such as "Withdrawals (SGD)", or ''. */
export function findHeaderCurrency(columnName: string): string {
  const words = columnName.normalize('NFKC').split(/[\s()[\]_-]+/);
  const lastWord = words.filter(Boolean).at(-1) ?? '';
  return isCurrencyText(lastWord) ? lastWord : '';
}

/** Asks unless `text` is a code, or a symbol of only one currency. */
export function resolveCurrency(text: string, builder: PreviewBuilder): CurrencyCode {
  const upperCaseText = text.toUpperCase();
  if (isCurrencyCode(upperCaseText)) return upperCaseText;
  if (text && !isCurrencyText(text)) throw new RowError(`“${text}” isn’t a currency code`);
  const currencies = CURRENCIES_BY_SYMBOL.get(upperCaseText) ?? [];
  const [firstCurrency = builder.context.currency] = currencies;
  if (currencies.length === 1) return firstCurrency;
  return builder.askQuestion({
    id: `currency${upperCaseText}`,
    kind: 'currency',
    options: [],
    prompt: text ? `Which currency is ${text}?` : 'Which currency are the amounts in?',
    suggestedAnswer: currencies.includes(builder.context.currency)
      ? builder.context.currency
      : firstCurrency,
  });
}
