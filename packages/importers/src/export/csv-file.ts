import type { LocalDate } from '@all-one/domain/dates';
import { formatNumber } from '@all-one/domain/numbers';
import type { TrackerName } from '@all-one/domain/trackers';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { CSV_HEADERS } from './csv-headers';
import { ROW_BUILDERS, type Cell } from './csv-row-builders';
import type { ExportFile, ReadRecords } from './export-types';

/** Text that a spreadsheet would run. A negative number is not among it. */
const FORMULA = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/;

interface CsvOptions {
  today: LocalDate;
  locale: string;
}

export async function buildCsvFile(
  tracker: TrackerName,
  readRecords: ReadRecords,
  { today, locale }: CsvOptions,
): Promise<ExportFile> {
  // Where the decimal separator is a comma, spreadsheets expect semicolons between cells.
  const hasDecimalComma = formatNumber(1.5, locale, 1).includes(',');
  const formatCell = (cell: Cell): Cell =>
    hasDecimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
  const rows = await ROW_BUILDERS[tracker](readRecords);
  const text = Papa.unparse(
    { fields: CSV_HEADERS[tracker], data: rows.map((cells) => cells.map(formatCell)) },
    { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA },
  );
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  return {
    name: `all-one-${tracker}-${today}.csv`,
    mimeType: 'text/csv',
    bytes: strToU8(`\ufeff${text}`),
  };
}
