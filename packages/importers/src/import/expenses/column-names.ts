import { normalizeName } from '../values/normalize-name';
import type { Direction } from './amount-text';

// Every pattern here matches the output of normalizeName.

const DEBIT_NAME =
  /\b(debit[os]?|debet|withdrawals?|(paid|money) out|outflow|expenses?|spent|soll|belastung|cargos?|uscite|addebiti)\b|^(out|dr|af)$/;
const CREDIT_NAME =
  /\b(credit[os]?|deposits?|(paid|money) in|inflow|income|received|haben|gutschrift|abonos?|entrate|accrediti)\b|^(in|cr|bij)$/;
const MAIN_AMOUNT_NAME =
  /^(amount|gross|betrag|umsatz|montant|import[eo]|bedrag)( [a-z]{3})?$|^source amount/;
const AMOUNT_NAMES = [
  /^amount$/,
  MAIN_AMOUNT_NAME,
  /amount|\bamt\b|betrag|umsatz\b|montant|\bimport[eo]\b|bedrag|belopp|kwota|сумма/,
  /\b(value|valor|cost|price|total|sum)\b/,
];
const DATE_NAMES = [
  /^date$|(trans|transaction|txn|started) date|^buchung(stag|sdatum)?$/,
  /\b(date|data|fecha|dato|day)\b|datum|дата/,
  /date|time|posted/,
];
const NON_AMOUNT_NAME =
  /balance|\bbal\b|saldo|solde|kontostand|остаток|nummer|\b(fee|account|number|no|id|ref|reference|check|cheque|card|iban|rate|code|date|type|currency|original|foreign)\b/;

/** For each role, patterns in order of preference. */
const NAME_PATTERNS = {
  date: DATE_NAMES,
  amount: AMOUNT_NAMES,
  debit: [DEBIT_NAME],
  credit: [CREDIT_NAME],
  payee: [
    /payee|merchant|counter ?party|empfanger|begue?nstigter|beneficiar|^(name|naam|(partner|target) name)\b/,
    /descri|details|narrati|particulars|libelle|omschrijving|concepto|verwendungszweck|описание/,
    /\b(title|item|memo|notes?|remarks?|comment|reference)\b|text/,
  ],
  note: [/\b(memo|notes?|remarks?|comment)\b|verwendungszweck/],
  category: [/^[ck]ategor/, /[ck]ategor/],
  currency: [
    /^(currency|ccy|wahrung|waehrung|devise|moneda|divisa|валюта)( code)?$/,
    /^source currency$/,
  ],
  direction: [
    /^(direction|dr cr|cr dr|d c|af bij|debit credit|credit debit|soll haben|income expense)\b/,
  ],
};

/** The indexes of the columns whose name suits `role`, best first. */
export function findColumnsByName(
  names: readonly string[],
  role: keyof typeof NAME_PATTERNS,
): number[] {
  return NAME_PATTERNS[role].flatMap((pattern) =>
    names.flatMap((name, index) => (pattern.test(name) ? [index] : [])),
  );
}

/** True for a balance, an account number and the like. */
export function isNonAmountName(name: string): boolean {
  return NON_AMOUNT_NAME.test(name);
}

/** True for "Amount" or "Betrag (EUR)", and false for "Insurance Amount". */
export function isMainAmountName(name: string): boolean {
  return MAIN_AMOUNT_NAME.test(name);
}

/** True for an amount before its conversion to the account's currency. */
export function isForeignAmountName(name: string): boolean {
  return /^(foreign|original|local) .*amount$/.test(name);
}

/** Reads a cell of a direction column, such as "Debit" or "Income". */
export function parseDirection(text: string): Direction | undefined {
  const name = normalizeName(text);
  if (/^(d|dr|db|dbit|debit|debet|expenses?|exp|withdrawal|out|outgoing|af|s|soll)$/.test(name))
    return 'outgoing';
  if (/^(c|cr|crdt|credit|income|deposit|refund|in|incoming|bij|h|haben)$/.test(name))
    return 'incoming';
  return undefined;
}
