import { expect, it } from 'vitest';
import { findQuestion, listData, parseLines } from '../../../test/parse-text';

const WISE_HEADER =
  'Status,Direction,Created on,Source fee amount,Source fee currency,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency,Reference';
const PAYPAL_HEADER =
  'Date,Name,Status,Currency,Gross,Fee,Shipping and Handling Amount,Balance Impact';
const PAYPAL_PAYMENT = '03/14/2026,Rewe,Completed,EUR,-23.40,0.00,5.00,Debit';

it.each([
  [
    'Commerzbank',
    ['Buchungstag;Umsatzart;Buchungstext;Betrag;Währung', '14.03.2026;Lastschrift;Rewe;-23,4;EUR'],
  ],
  [
    'Deutsche Bank',
    [
      'Buchungstag;Begünstigter / Auftraggeber;Betrag;Abweichender Empfänger;Soll;Haben;Währung',
      '14.3.2026;Rewe;;;-23,40;;EUR',
    ],
  ],
  [
    'DKB',
    ['Buchungsdatum;Zahlungsempfänger*in;Umsatztyp;Betrag (€)', '14.03.26;Rewe;Ausgang;-23,4'],
  ],
  [
    'ING',
    [
      'Umsatzanzeige;Datei erstellt am: 31.03.2026 10:11',
      'Buchung;Wertstellungsdatum;Auftraggeber/Empfänger;Saldo;Währung;Betrag;Währung',
      '14.03.2026;15.03.2026;Rewe;76,60;EUR;-23,40;EUR',
    ],
  ],
  [
    'Sparkasse',
    [
      'Buchungstag;Lastschrift Ursprungsbetrag;Beguenstigter/Zahlungspflichtiger;Betrag;Waehrung',
      '14.03.26;20,00;Rewe;-23,40;EUR',
    ],
  ],
  [
    'N26',
    [
      'Booking Date,Partner Name,Payment Reference,Amount (EUR),Original Amount,Original Currency',
      '2026-03-14,Rewe,,-23.40,20,GBP',
    ],
  ],
  ['PayPal', [PAYPAL_HEADER, PAYPAL_PAYMENT]],
  [
    'a Wise history',
    [WISE_HEADER, 'COMPLETED,OUT,2026-03-14 10:00:00,0.05,EUR,23.40,EUR,Rewe,20.00,GBP,'],
  ],
  ['a Wise statement', ['Date,Amount,Currency,Payee Name,Merchant', '14-03-2026,-23.40,EUR,,Rewe']],
  [
    'a card that names its currency in the header',
    ['Date,Payee,Currency,Amount (EUR)', '2026-03-14,Rewe,GBP,-23.40'],
  ],
  [
    'a card with a foreign amount',
    ['Date,Payee,Foreign Amount,Currency,Amount', '2026-03-14,Rewe,-20.00,GBP,-€23.40'],
  ],
  [
    'a bank with a summary table',
    [
      'Statement date,Total amount',
      '2026-03-31,-23.40',
      'Date,Payee,Amount',
      '2026-03-14,Rewe,-€23.40',
    ],
  ],
])('reads the columns of %s', (_, lines) => {
  expect(listData(parseLines(lines), 'expenses')).toMatchObject([
    { date: '2026-03-14', amountMinor: 2340, currency: 'EUR', note: 'Rewe' },
  ]);
});

it.each([
  ['NEUTRAL', [WISE_HEADER, 'COMPLETED,NEUTRAL,2026-03-14,0,EUR,23.40,EUR,Me,20.00,GBP,']],
  ['REFUNDED', [WISE_HEADER, 'REFUNDED,OUT,2026-03-14,0,EUR,23.40,EUR,Rewe,20.00,GBP,']],
  ['Memo', [PAYPAL_HEADER, PAYPAL_PAYMENT, PAYPAL_PAYMENT.replace('Debit', 'Memo')]],
  ['Pending', ['Status,Date,Amount', 'Pending,2026-03-14,-23.40']],
])('skips a row that is marked %s', (status, lines) => {
  expect(parseLines(lines).skippedRows).toMatchObject([{ reason: `Its status is “${status}”` }]);
});

it('does not ask about a direction label whose rows are always skipped', () => {
  const preview = parseLines([
    'Date,Amount,Direction',
    '2026-03-14,23.40,OUT',
    '2026-03-15,100.00,NEUTRAL',
  ]);

  expect(findQuestion(preview, 'direction')).toBeUndefined();
});

it('takes the payee of each row from the column that the row fills', () => {
  const preview = parseLines([
    'Date,Amount,Payee Name,Merchant',
    '2026-03-14,-23.40,,Rewe',
    '2026-03-15,-500.00,Landlord,',
  ]);

  expect(listData(preview, 'expenses')).toMatchObject([{ note: 'Rewe' }, { note: 'Landlord' }]);
});

it('warns when several columns could be the amount', () => {
  const preview = parseLines(['Date,Tax Amount,Billed Amount', '2026-03-14,-3.40,-23.40']);

  expect(preview.warnings).toEqual([expect.stringContaining('Several columns')]);
});

it('suggests positive amounts for a short card statement with a repayment', () => {
  const preview = parseLines([
    'Date,Payee,Amount',
    '2026-03-14,Cafe,4.50',
    '2026-03-15,Taxi,14.50',
    '2026-03-16,PAYMENT - THANK YOU,-500.00',
  ]);

  expect(findQuestion(preview, 'spendingSign').suggestedAnswer).toBe('positive');
});
