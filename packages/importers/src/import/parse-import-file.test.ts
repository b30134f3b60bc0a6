import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import { installTextDecoder } from '../../../../apps/mobile/src/platform/text-decoder';
import { buildZip, listData, parseBytes, parseLines } from '../../test/parse-text';
import { ImportError } from './import-error';

const STATEMENT = 'Date,Payee,Amount\n2026-03-02,Café,-3.80\n2026-03-03,Bus,-2.00';

function buildZipWithDeclaredSize(byteCount) {
  const bytes = Buffer.from(zipSync({ 'statement.csv': strToU8(STATEMENT) }, { level: 0 }));
  const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(byteCount, sizeOffset);
  return bytes;
}

function buildZipWithChangedContent() {
  const bytes = Buffer.from(zipSync({ 'statement.csv': strToU8(STATEMENT) }, { level: 0 }));
  bytes.write('9.80', bytes.indexOf('3.80'));
  return bytes;
}

beforeAll(installTextDecoder);

describe('the same table in another form', () => {
  it.each([
    ['semicolons', strToU8(STATEMENT.replaceAll(',', ';'))],
    ['tabs', strToU8(STATEMENT.replaceAll(',', '\t'))],
    ['CR line endings', strToU8(STATEMENT.replaceAll('\n', '\r'))],
    ['mixed line endings', strToU8(STATEMENT.replace('\n', '\r\n'))],
    ['an upper-case header', strToU8(STATEMENT.replace('Date,Payee,Amount', 'DATE,PAYEE,AMOUNT'))],
    ['empty rows', strToU8(STATEMENT.replaceAll('\n', '\n\n,,\n'))],
    ['title rows', strToU8(`My bank\nBalance on,2026-03-04,100.00\n${STATEMENT}`)],
    ['decomposed accents', strToU8(STATEMENT.normalize('NFD'))],
    ['a byte order mark', strToU8(`\ufeff${STATEMENT}`)],
    ['UTF-16', Buffer.from(`\ufeff${STATEMENT}`, 'utf16le')],
    ['Latin-1', Buffer.from(STATEMENT, 'latin1')],
    ['a zip around it', buildZip({ 'statement.csv': [STATEMENT] })],
  ])('gives the same records with %s', (_, bytes) => {
    expect(parseBytes(bytes).records).toEqual(parseLines([STATEMENT]).records);
  });

  it('splits at semicolons under a title row, although each row has two decimal commas', () => {
    const preview = parseLines(['Konto', 'Datum;Name;Betrag;Saldo', '14.03.2026;Bus;-2,50;97,50']);

    expect(listData(preview, 'expenses')).toMatchObject([{ amountMinor: 250, note: 'Bus' }]);
  });

  it('keeps unescaped quotes inside a quoted description', () => {
    const preview = parseLines([
      'Date,Description,Amount',
      '03/14/2026,"Zelle for "rent"; Conf 1","-4.50"',
    ]);

    expect(listData(preview, 'expenses')).toMatchObject([
      { amountMinor: 450, note: 'Zelle for "rent"; Conf 1' },
    ]);
  });

  it('decodes with the answered encoding', () => {
    const bytes = Buffer.from('Date,Payee,Amount\n2026-03-02,\xd7\xe0\xe9,-3.80', 'latin1');

    const preview = parseBytes(bytes, { answers: { encoding: 'windows-1251' } });

    expect(listData(preview, 'expenses')).toMatchObject([{ note: 'Чай' }]);
  });
});

describe('a rejected file', () => {
  it.each([
    ['over 20 MB', new Uint8Array(20 * 1024 * 1024 + 1)],
    ['over 100 MB', buildZipWithDeclaredSize(100 * 1024 * 1024 + 1)],
    ['zip file is damaged', buildZipWithDeclaredSize(20)],
    ['zip file is damaged', buildZip({ 'statement.csv': [STATEMENT] }).slice(0, 60)],
    ['zip file is damaged', buildZipWithChangedContent()],
    ['no Habits.csv', buildZip({ 'a.csv': ['a'], 'b.csv': ['b'] })],
    ['Excel', buildZip({ '[Content_Types].xml': ['<Types/>'] })],
    ['empty', strToU8(' \n')],
    ['PDF', strToU8('%PDF-1.7')],
    ['isn’t text', new Uint8Array([137, 80, 78, 71, 0, 0, 1])],
    ['no rows with a date and an amount', strToU8('Name,City\nAda,London')],
    ['no entries', strToU8('Date,Payee,Amount')],
    ['Row 2 has an unmatched quotation mark', strToU8(STATEMENT.replace('Café', '"Café'))],
    [
      'Row 2 has an unmatched quotation mark',
      strToU8('Date,Payee,Amount,Balance\n2026-03-02,"Bus,"-2.00","98.00"'),
    ],
    [
      'Row 2 has an unmatched quotation mark',
      strToU8(STATEMENT.replace('Café', '"Café').replace('Bus', '"Bus"')),
    ],
    ['“46083” can’t be read as a date', strToU8('Date,Payee,Amount\n46083,Bus,-2.00')],
    ['Choose the whole zip', strToU8('Date,Value,Notes\n2026-03-02,YES_MANUAL,')],
    ['choose a backup file', strToU8('Date,Time,Volume (ml)\n2026-03-02,09:00,250')],
    ['no “Reps” column', strToU8('Date,Workout Name,Exercise Name,Set Order,Weight')],
    ['damaged or cut short', strToU8('{"format":"all-one-backup","vers')],
    ['isn’t a backup from this app', strToU8('{"name":"other"}')],
    ['newer version', strToU8('{"format":"all-one-backup","version":2,"schemaVersion":1}')],
  ])('gets a message with "%s" (case %#)', (message, bytes) => {
    expect(() => parseBytes(bytes)).toThrow(message);
  });

  it('throws ImportError for random bytes', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({ maxLength: 500, size: 'max' }),
        (bytes) => void expect(() => parseBytes(bytes)).toThrow(ImportError),
      ),
    );
  });
});
