import {
  DEFAULT_REQUIRED_PERCENT,
  REQUIRED_PERCENT_RANGE,
  STARTING_COUNT_RANGE,
  subjectNameSchema,
  type Subject,
} from '@all-one/domain/attendance';
import { addDays, addMonths, type LocalDate } from '@all-one/domain/dates';
import { formatNumberInput, parseNumber, parseValidNumber } from '@all-one/domain/numbers';
import {
  createInputSchema,
  createNumberInputSchema,
  localDateSchema,
  toOptionalText,
} from '@all-one/domain/validation';
import { boolean, object, ref, string, type Schema } from 'yup';
import type { FormatSettings } from '../../ui';

const MAX_TERM_MONTH_COUNT = 24;

export interface SubjectFormValues {
  name: string;
  requiredPercent: string;
  termEndDate: string;
  hasStartingCounts: boolean;
  presentCount: string;
  totalCount: string;
  asOfDate: LocalDate;
}

export function createSubjectFormSchema({
  locale,
  today,
}: FormatSettings): Schema<SubjectFormValues> {
  const countSchema = createNumberInputSchema({ ...STARTING_COUNT_RANGE, locale });
  const totalCountSchema = countSchema.test(
    'min',
    'Enter at least as many as you attended',
    (text, context) => {
      const presentCount = parseNumber(context.resolve(ref<string>('presentCount')), locale);
      const totalCount = parseNumber(text, locale);
      return totalCount === null || presentCount === null || totalCount >= presentCount;
    },
  );
  return object({
    name: subjectNameSchema,
    requiredPercent: createNumberInputSchema({ ...REQUIRED_PERCENT_RANGE, locale }),
    termEndDate: createInputSchema((date) =>
      date > addMonths(today, MAX_TERM_MONTH_COUNT)
        ? `Pick a date in the next ${MAX_TERM_MONTH_COUNT} months`
        : undefined,
    ),
    hasStartingCounts: boolean().required(),
    presentCount: string()
      .defined()
      .when('hasStartingCounts', { is: true, then: () => countSchema }),
    totalCount: string()
      .defined()
      .when('hasStartingCounts', { is: true, then: () => totalCountSchema }),
    asOfDate: localDateSchema.required(),
  });
}

export function toSubjectFormValues(
  subject: Subject | undefined,
  { locale, today }: FormatSettings,
): SubjectFormValues {
  const startingCounts = subject?.startingCounts;
  return {
    name: subject?.name ?? '',
    requiredPercent: formatNumberInput(
      subject?.requiredPercent ?? DEFAULT_REQUIRED_PERCENT,
      locale,
    ),
    termEndDate: subject?.termEndDate ?? '',
    hasStartingCounts: startingCounts !== undefined,
    presentCount: formatNumberInput(startingCounts?.presentCount, locale),
    totalCount: formatNumberInput(startingCounts?.totalCount, locale),
    asOfDate: startingCounts?.asOfDate ?? addDays(today, -1),
  };
}

export function toSubject(values: SubjectFormValues, locale: string): Subject {
  return {
    name: values.name.trim(),
    requiredPercent: parseValidNumber(values.requiredPercent, locale),
    termEndDate: toOptionalText(values.termEndDate),
    startingCounts: values.hasStartingCounts
      ? {
          asOfDate: values.asOfDate,
          presentCount: parseValidNumber(values.presentCount, locale),
          totalCount: parseValidNumber(values.totalCount, locale),
        }
      : undefined,
  };
}
