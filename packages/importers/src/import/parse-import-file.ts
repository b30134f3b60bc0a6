import { ensureString } from 'ensure-string';
import { CSV_HEADERS } from '../export/csv-headers';
import { parseBackup } from './backup/parse-backup';
import { DAYLIO_FORMAT, parseDaylio } from './daylio/parse-daylio';
import { parseExpenses } from './expenses/parse-expenses';
import { parseCsvRows, type Row } from './files/csv-rows';
import { assertFileSize } from './files/file-limits';
import { findTable } from './files/table';
import { extractZip, isZip } from './files/zip';
import { ImportError } from './import-error';
import type { ImportContext, ImportPreview, ImportSource, ParseSteps } from './import-types';
import { isLoopCsv, isLoopExport, parseLoop } from './loop/parse-loop';
import { PreviewBuilder } from './preview-builder';
import { HEVY_FORMAT, parseHevy } from './workouts/parse-hevy';
import { parseStrong, STRONG_FORMAT } from './workouts/parse-strong';

const APP_PARSERS = [
  { source: 'daylio', format: DAYLIO_FORMAT, parseTable: parseDaylio },
  { source: 'strong', format: STRONG_FORMAT, parseTable: parseStrong },
  { source: 'hevy', format: HEVY_FORMAT, parseTable: parseHevy },
] as const;

const UNSUPPORTED_CONTENT: readonly [RegExp, string][] = [
  [/^$/, 'This file is empty.'],
  [/^%PDF/, 'This is a PDF. Download the statement as CSV instead.'],
  [/^SQLite format/, 'This is another app’s database. Use that app’s “Export as CSV” instead.'],
  [/^(<|OFXHEADER|!Type:)/, 'This is an HTML, XML, OFX or QIF file. Export it as CSV instead.'],
  [/\0/, 'This file isn’t text that the app can read. Save it as “CSV UTF-8” and try again.'],
];

function* parseCsv(rows: readonly Row[], builder: PreviewBuilder): ParseSteps<ImportSource> {
  for (const { source, format, parseTable } of APP_PARSERS) {
    const table = findTable(rows, format);
    if (!table) continue;
    yield* parseTable(table, builder);
    return source;
  }
  if (isLoopCsv(rows))
    throw new ImportError('This is one file of a Loop export. Choose the whole zip file instead.');
  const { expenses, ...otherHeaders } = CSV_HEADERS;
  if (Object.values(otherHeaders).some((header) => header.join() === rows[0]?.cells.join()))
    throw new ImportError(
      'This spreadsheet was exported from this app. To bring its entries back, choose a backup file.',
    );
  yield* parseExpenses(rows, builder);
  return 'expenses';
}

function* parseTextFile(bytes: Uint8Array, builder: PreviewBuilder): ParseSteps<ImportSource> {
  const text = ensureString(bytes, { encoding: builder.context.answers.encoding });
  const content = text.trim();
  const [, errorMessage] = UNSUPPORTED_CONTENT.find(([pattern]) => pattern.test(content)) ?? [];
  if (errorMessage) throw new ImportError(errorMessage);
  if (!/^(\[\s*)?\{/.test(content)) return yield* parseCsv(parseCsvRows(text), builder);
  yield* parseBackup(content, builder);
  return 'backup';
}

function* parseZipFile(bytes: Uint8Array, builder: PreviewBuilder): ParseSteps<ImportSource> {
  const files = extractZip(bytes);
  if (isLoopExport(files)) {
    yield* parseLoop(files, builder);
    return 'loop';
  }
  if (files.has('[Content_Types].xml') || files.has('mimetype'))
    throw new ImportError(
      'This is an Excel or other office document. Save it as CSV and try again.',
    );
  if (files.has('backup.daylio'))
    throw new ImportError(
      'This is a Daylio backup. Export your entries from Daylio as CSV instead.',
    );
  const [onlyFile, ...otherFiles] = files.values();
  if (!onlyFile || otherFiles.length > 0)
    throw new ImportError(
      'This zip file has no Habits.csv, so it isn’t a Loop export. Unzip it and choose one file.',
    );
  return yield* parseTextFile(onlyFile, builder);
}

/** Recognizes the source from the content, and parses it. Throws `ImportError` for a file that cannot be imported. */
export function* parseImportFileInSteps(
  bytes: Uint8Array,
  context: ImportContext,
): ParseSteps<ImportPreview> {
  assertFileSize(bytes.length);
  const builder = new PreviewBuilder(context);
  const source = isZip(bytes)
    ? yield* parseZipFile(bytes, builder)
    : yield* parseTextFile(bytes, builder);
  const preview = builder.buildPreview(source);
  // While there is a question, another answer may still produce records.
  if (preview.records.length > 0 || preview.questions.length > 0) return preview;
  const [skippedRow] = preview.skippedRows;
  throw new ImportError(
    skippedRow
      ? `Nothing in this file can be imported. ${skippedRow.location}: ${skippedRow.reason}.`
      : 'This file has no entries.',
  );
}

/** Runs every step of `parseImportFileInSteps` at once. */
export function parseImportFile(bytes: Uint8Array, context: ImportContext): ImportPreview {
  const steps = parseImportFileInSteps(bytes, context);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
