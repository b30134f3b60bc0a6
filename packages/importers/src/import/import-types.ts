import type { CollectionName, RecordData } from '@all-one/domain/collections';
import type { LocalDate } from '@all-one/domain/dates';
import type { CurrencyCode } from '@all-one/domain/money';
import type { UnitSystem } from '@all-one/domain/units';

export type ImportSource = 'loop' | 'daylio' | 'strong' | 'hevy' | 'expenses' | 'backup';

export type ImportRecord<Names extends CollectionName = CollectionName> = {
  [Name in Names]: { collection: Name; id: string; data: RecordData<Name> };
}[Names];

export interface SkippedRow {
  /** "Row 12", preceded by the file's name when it is one of several in a zip. */
  location: string;
  text: string;
  reason: string;
}

export interface Question<Value extends string = string> {
  id: string;
  /** A `layout` question is always asked of an expense file. The others arise only from an ambiguity. */
  kind: 'choice' | 'currency' | 'layout';
  prompt: string;
  /** Empty for a `currency` question, whose answer is any ISO 4217 code. */
  options: readonly { value: Value; label: string }[];
  suggestedAnswer: Value;
}

/** By question id. */
export type Answers = Readonly<Record<string, string>>;

export interface ImportContext {
  /** The start date of a habit that has no checks. */
  today: LocalDate;
  /** `locale`, `currency` and `units` affect only the suggested answers. */
  locale: string;
  currency: CurrencyCode;
  units: UnitSystem;
  /** A Daylio activity reuses the existing tag of the same name. */
  moodTags: readonly { id: string; name: string }[];
  answers: Answers;
}

export interface ImportPreview {
  source: ImportSource;
  records: ImportRecord[];
  skippedRows: SkippedRow[];
  questions: Question[];
  /** What was guessed, shortened or omitted in the rows that were not skipped. */
  warnings: string[];
}

/** Yields the fraction that is done after each batch of rows, so that the caller can render in between. */
export type ParseSteps<Result = void> = Generator<number, Result, void>;
