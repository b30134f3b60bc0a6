import { ImportError, RowError } from '../import-error';
import { normalizeName } from '../values/normalize-name';
import { SAMPLE_ROW_COUNT, type Row } from './csv-rows';

export interface TableFormat {
  appName: string;
  /** A row with two of these is this app's header. */
  identifyingColumns: readonly string[];
  requiredColumns: readonly string[];
}

/** Returns '' when the row or the file lacks the column. */
export type CellGetter = (row: Row) => string;

export class Table {
  readonly columnNames: readonly string[];

  constructor(
    readonly header: readonly string[],
    readonly rows: readonly Row[],
  ) {
    this.columnNames = header.map(normalizeName);
  }

  /** The first of `names` that the header has, ignoring case and punctuation. */
  findColumnName(...names: string[]): string | undefined {
    return names.find((name) => this.findColumnIndex(name) >= 0);
  }

  createCellGetter(...names: string[]): CellGetter {
    const name = this.findColumnName(...names);
    const columnIndex = name === undefined ? -1 : this.findColumnIndex(name);
    return (row) => row.cells[columnIndex] ?? '';
  }

  /** An unquoted delimiter moves the cells after it into the wrong columns. */
  assertCellCount({ cells }: Row): void {
    if (cells.slice(this.header.length).some(Boolean))
      throw new RowError('It has more cells than the header');
  }

  private findColumnIndex(name: string): number {
    const expectedName = normalizeName(name).replaceAll(' ', '');
    return this.columnNames.findIndex(
      (columnName) => columnName.replaceAll(' ', '') === expectedName,
    );
  }
}

/** The rows below the header of `format`, or null when `rows` have no such header. */
export function findTable(rows: readonly Row[], format: TableFormat): Table | null {
  const headerIndex = rows.slice(0, SAMPLE_ROW_COUNT).findIndex(({ cells }) => {
    const candidate = new Table(cells, []);
    return format.identifyingColumns.filter((name) => candidate.findColumnName(name)).length >= 2;
  });
  const headerRow = rows[headerIndex];
  if (!headerRow) return null;
  const table = new Table(headerRow.cells, rows.slice(headerIndex + 1));
  const missingName = format.requiredColumns.find((name) => !table.findColumnName(name));
  if (missingName)
    throw new ImportError(
      `This looks like a ${format.appName} export, but it has no “${missingName}” column.`,
    );
  return table;
}
