import { toLocalDate } from '@all-one/domain/dates';
import type { ImportContext } from '@all-one/importers/import';

/** A new account on a US phone, with no question answered. */
export function createImportContext(overrides: Partial<ImportContext> = {}): ImportContext {
  return {
    today: toLocalDate(new Date()),
    locale: 'en-US',
    currency: 'USD',
    units: 'metric',
    moodTags: [],
    answers: {},
    ...overrides,
  };
}
