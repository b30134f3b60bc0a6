import type { Table } from '../files/table';
import type { PreviewBuilder } from '../preview-builder';
import { COLUMN_ROLES, type ColumnMapping, type ColumnRole } from './suggest-columns';

const NO_COLUMN = { value: 'none', label: 'None' };
const MAX_EXAMPLE_LENGTH = 24;

const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  amount: 'Amount spent',
  credit: 'Amount received',
  direction: 'Marked in or out by',
  payee: 'Payee',
  note: 'Note',
  category: 'Category',
  currency: 'Currency',
};

const ENCODING_OPTIONS = [
  { value: '', label: 'Unicode or Western' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'macintosh', label: 'Western (old Mac)' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'gb18030', label: 'Simplified Chinese' },
  { value: 'big5', label: 'Traditional Chinese' },
  { value: 'euc-kr', label: 'Korean' },
];

/** Banks still write legacy code pages, which cannot be detected reliably. `parseImportFile` applies the answer. */
export function askEncoding(builder: PreviewBuilder): void {
  builder.askQuestion({
    id: 'encoding',
    kind: 'layout',
    prompt: 'Alphabet',
    options: ENCODING_OPTIONS,
    suggestedAnswer: '',
  });
}

export function askColumns(
  { header, rows }: Table,
  suggestedMapping: ColumnMapping,
  builder: PreviewBuilder,
): ColumnMapping {
  const columnOptions = header.map((name, index) => ({
    value: String(index),
    label:
      name ||
      `Column ${index + 1} (${rows[0]?.cells[index]?.slice(0, MAX_EXAMPLE_LENGTH) || 'empty'})`,
  }));
  const mapping: ColumnMapping = {};
  for (const role of COLUMN_ROLES) {
    const answer = builder.askQuestion({
      id: `column:${role}`,
      kind: 'layout',
      prompt: ROLE_LABELS[role],
      options: role === 'date' || role === 'amount' ? columnOptions : [NO_COLUMN, ...columnOptions],
      suggestedAnswer: String(suggestedMapping[role] ?? NO_COLUMN.value),
    });
    if (answer !== NO_COLUMN.value) mapping[role] = Number(answer);
  }
  return mapping;
}
