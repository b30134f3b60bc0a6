import Papa from 'papaparse';
import { ImportError } from '../import-error';
import { isDateText } from '../values/date-text';

export interface Row {
  location: string;
  /** Trimmed. */
  cells: string[];
}

/** How many rows decide the layout of a file. A header must be among them. */
export const SAMPLE_ROW_COUNT = 100;

// The comma is last, so that it loses a tie: it also occurs inside dates and amounts.
const DELIMITERS = ['\t', ';', '|', ','];

/**
 * The delimiter that separates a date column in most rows. Papa Parse's own guess picks the comma
 * for a bank statement that has title rows, semicolons and decimal commas.
 */
function findDateColumnDelimiter(text: string): string | undefined {
  const lines = text.split('\n', SAMPLE_ROW_COUNT).join('\n');
  const rowCounts = DELIMITERS.map(
    (delimiter) =>
      Papa.parse<string[]>(lines, { delimiter }).data.filter(
        (cells) => cells.length > 1 && cells.some(isDateText),
      ).length,
  );
  const maxRowCount = Math.max(...rowCounts);
  return maxRowCount > 0 ? DELIMITERS[rowCounts.indexOf(maxRowCount)] : undefined;
}

function hasMergedCells(
  cells: readonly string[] = [],
  previousCells: readonly string[] = [],
): boolean {
  return cells.length !== previousCells.length || cells.some((cell) => cell.includes('\n'));
}

/** The rows that have content. Row numbers count the empty rows too, as a spreadsheet does. */
export function parseCsvRows(text: string, fileName?: string): Row[] {
  const formatLocation = (rowIndex: number): string =>
    `${fileName ? `${fileName}, row` : 'Row'} ${rowIndex + 1}`;
  const normalizedText = text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .trimEnd();
  const { data, errors } = Papa.parse<string[]>(normalizedText, {
    delimiter: findDateColumnDelimiter(normalizedText),
  });
  // Some banks do not escape the quotes in a description, which is harmless unless it merges cells.
  const quoteError = errors.find(
    ({ code, row = 0 }) =>
      code === 'MissingQuotes' ||
      (code === 'InvalidQuotes' && hasMergedCells(data[row], data[row - 1])),
  );
  if (quoteError)
    throw new ImportError(
      `${formatLocation(quoteError.row ?? 0)} has an unmatched quotation mark, so the file is damaged or cut short. Export it again.`,
    );
  return data
    .map((cells, rowIndex) => ({
      location: formatLocation(rowIndex),
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}
