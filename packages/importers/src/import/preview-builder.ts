import { getAnswer } from './get-answer';
import { RowError } from './import-error';
import type {
  ImportContext,
  ImportPreview,
  ImportRecord,
  ImportSource,
  Question,
  SkippedRow,
  ParseSteps,
} from './import-types';
import type { Row } from './files/csv-rows';

export const BATCH_ROW_COUNT = 1000;

/** Collects the results of one parse. */
export class PreviewBuilder {
  readonly records: ImportRecord[] = [];
  readonly skippedRows: SkippedRow[] = [];
  readonly warnings = new Set<string>();
  private readonly questionById = new Map<string, Question>();

  constructor(readonly context: ImportContext) {}

  /** Lists `question` in the preview, and returns its current answer. */
  askQuestion<Value extends string>(question: Question<Value>): Value {
    this.questionById.set(question.id, question);
    return getAnswer(question, this.context.answers);
  }

  /** A row for which `parseRow` throws `RowError` is listed as skipped. */
  parseRows<Result>(rows: readonly Row[], parseRow: (row: Row, index: number) => Result): Result[] {
    const results: Result[] = [];
    for (const [index, row] of rows.entries()) {
      try {
        results.push(parseRow(row, index));
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        const text = row.cells.filter(Boolean).join(', ');
        this.skippedRows.push({ location: row.location, text, reason: error.message });
      }
    }
    return results;
  }

  /** Like `parseRows`, but yields after each `batchSize` rows. */
  *parseRowsInBatches<Result>(
    rows: readonly Row[],
    parseRow: (row: Row, index: number) => Result,
    batchSize: number = BATCH_ROW_COUNT,
  ): ParseSteps<Result[]> {
    const results: Result[] = [];
    for (let offset = 0; offset < rows.length; offset += batchSize) {
      if (offset > 0) yield offset / rows.length;
      const batch = rows.slice(offset, offset + batchSize);
      results.push(...this.parseRows(batch, (row, index) => parseRow(row, offset + index)));
    }
    return results;
  }

  truncateText(text: string, maxLength: number): string {
    if (text.length <= maxLength) return text;
    this.warnings.add(`“${text.slice(0, 30)}…” is shortened to ${maxLength} characters.`);
    // A record cannot hold half of a surrogate pair.
    return text
      .slice(0, maxLength)
      .replace(/[\ud800-\udbff]$/, '')
      .trimEnd();
  }

  buildPreview(source: ImportSource): ImportPreview {
    const { records, skippedRows } = this;
    return {
      source,
      records,
      skippedRows,
      questions: [...this.questionById.values()],
      warnings: [...this.warnings],
    };
  }
}
