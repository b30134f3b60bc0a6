import { describe, expect, it } from 'vitest';
import { findQuestion, listData, parseLines } from '../../../test/parse-text';
import { groupByPayee } from './expense-edits';

function parseAmounts(amountTexts, context = {}) {
  return parseLines(['Date,Amount', ...amountTexts.map((text) => `2026-03-02,"${text}"`)], context);
}

function listAmounts(preview) {
  return listData(preview, 'expenses').map(({ amountMinor }) => amountMinor);
}

describe('amounts', () => {
  it.each([
    '-1234.50',
    '-1,234.50',
    '-1.234,50',
    '−1 234,5',
    "-1'234.50",
    '($1,234.50)',
    '1234.50-',
    'Rs.1,234.50 Dr',
    '-１２３４.５０',
    '-1234.4999999999998',
  ])('reads %s', (text) => {
    expect(listAmounts(parseAmounts([text]))).toEqual([123450]);
  });

  it('takes the meaning of 1.250 from another row', () => {
    expect(listAmounts(parseAmounts(['-1.250', '-3,80']))).toEqual([125000, 380]);
  });

  it('asks when no row gives the meaning of 1.250', () => {
    expect(findQuestion(parseAmounts(['-1.250']), 'decimalSeparator').options).toMatchObject([
      { label: 'About 1' },
      { label: '1250' },
    ]);
  });

  it.each([
    ['n/a', '“n/a” isn’t an amount'],
    ['0.00', 'It has no amount'],
    ['-3.8051', '3.8051 has more decimals than USD has'],
    ['-99999999999.00', 'The amount is too large'],
  ])('skips %s with its reason', (text, reason) => {
    expect(parseAmounts(['-1.00', text]).skippedRows).toMatchObject([{ reason }]);
  });
});

describe('spending and income', () => {
  it.each([
    ['a signed amount', ['Date,Amount', '2026-03-02,-3.80', '2026-03-03,900.00']],
    [
      'debit and credit columns',
      ['Date,Credit,Debit', '2026-03-02,0.00,3.80', '2026-03-03,900.00,0.00'],
    ],
    [
      'a direction column',
      ['Date,Amount,Type', '2026-03-02,3.80,Debit', '2026-03-03,900.00,Credit'],
    ],
    ['DR and CR marks', ['Date,Amount', '2026-03-02,3.80 DR', '2026-03-03,900.00 CR']],
  ])('skips the income in a file with %s', (_, lines) => {
    expect(parseLines(lines)).toMatchObject({
      records: [{ data: { amountMinor: 380 } }],
      skippedRows: [{ location: 'Row 3', reason: 'Money received, not an expense' }],
    });
  });

  it('suggests positive amounts for a card statement with one payment', () => {
    expect(
      findQuestion(parseAmounts(['1.00', '2.00', '3.00', '-6.00']), 'spendingSign').suggestedAnswer,
    ).toBe('positive');
  });

  it('asks about an unknown direction label', () => {
    const preview = parseLines([
      'Date,Amount,Income/Expense',
      '2026-03-02,3.80,Expense',
      '2026-03-03,50.00,Transfer',
    ]);

    expect(findQuestion(preview, 'direction').prompt).toBe('Are rows marked “Transfer” expenses?');
  });

  it('skips a declined payment', () => {
    expect(
      parseLines(['Date,Amount,State', '2026-03-02,-3.80,DECLINED']).skippedRows,
    ).toMatchObject([{ reason: 'Its status is “DECLINED”' }]);
  });
});

describe('columns', () => {
  it('does not take an unnamed running balance for the amount', () => {
    const preview = parseLines([
      '2026-03-02,96.20,Coffee,-3.80',
      '2026-03-03,94.20,Bus,-2.00',
      '2026-03-04,84.20,Book,-10.00',
    ]);

    expect(listAmounts(preview)).toEqual([380, 200, 1000]);
  });

  it('rejects a file whose only numbers are balances', () => {
    expect(() => parseLines(['Date,Payee,Balance', '2026-03-02,Coffee,96.20'])).toThrow(
      'no column of amounts',
    );
  });

  it('does not take another column when the debits are unreadable', () => {
    expect(parseLines(['Date,Debit,Points', '2026-03-02,3.8E+00,12']).skippedRows).toMatchObject([
      { reason: '“3.8E+00” isn’t an amount' },
    ]);
  });

  it('warns when the amount column is a guess', () => {
    expect(parseLines(['2026-03-02,Coffee,-3.80']).warnings).toEqual([
      expect.stringContaining('guess'),
    ]);
  });

  it('warns about a separate fee column', () => {
    expect(parseLines(['Date,Amount,Fee', '2026-03-02,-3.80,0.25']).warnings).toEqual([
      expect.stringContaining('Fees'),
    ]);
  });

  it('follows an answered column', () => {
    expect(
      listAmounts(
        parseLines(['Date,Amount,Fee', '2026-03-02,-3.80,-0.25'], {
          answers: { 'column:amount': '2' },
        }),
      ),
    ).toEqual([25]);
  });

  it('joins a description that continues on the next row', () => {
    const preview = parseLines([
      'Date,Description,Amount',
      '2026-03-02,CARD PURCHASE,-3.80',
      ',Corner Cafe',
    ]);

    expect(listData(preview, 'expenses')).toMatchObject([{ note: 'CARD PURCHASE Corner Cafe' }]);
  });

  it('skips a row that an unquoted comma has shifted', () => {
    expect(parseLines(['Date,Amount', '2026-03-02,-1,250.00']).skippedRows).toMatchObject([
      { reason: 'It has more cells than the header' },
    ]);
  });

  it('suggests a category for one of another app', () => {
    expect(
      findQuestion(parseLines(['Date,Amount,Category', '2026-03-02,-3.80,Groceries']), 'category')
        .suggestedAnswer,
    ).toBe('food');
  });
});

describe('currency', () => {
  it.each([
    [
      'a column',
      ['Date,Amount,Currency', '2026-03-02,-1000,jpy'],
      { currency: 'JPY', amountMinor: 1000 },
    ],
    [
      'the header',
      ['Date,Amount (KWD)', '2026-03-02,-0.125'],
      { currency: 'KWD', amountMinor: 125 },
    ],
    ['a symbol', ['Date,Amount', '2026-03-02,-€3.80'], { currency: 'EUR', amountMinor: 380 }],
  ])('comes from %s', (_, lines, expected) => {
    expect(listData(parseLines(lines), 'expenses')).toMatchObject([expected]);
  });

  it.each([
    ['-3.80', 'INR', 'INR'],
    ['-$3.80', 'CAD', 'CAD'],
    ['-$3.80', 'EUR', 'USD'],
  ])('for %s and a profile in %s, is a question that suggests %s', (text, currency, expected) => {
    expect(findQuestion(parseAmounts([text], { currency }), 'currency').suggestedAnswer).toBe(
      expected,
    );
  });
});

it('groups payees that differ only in case and references', () => {
  const { records } = parseLines([
    'Date,Payee,Amount',
    '2026-03-02,POS02MAR Shell,-30.00',
    '2026-03-09,POS09MAR SHELL,-40.00',
  ]);

  expect(groupByPayee(records)).toMatchObject([{ name: 'Shell', records }]);
});
