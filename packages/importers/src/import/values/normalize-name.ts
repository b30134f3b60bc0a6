import { foldCaseAndAccents } from '@all-one/domain/text';

/** Lower-case words without accents or punctuation: "Währung (ISO)" and "wahrung_iso" give "wahrung iso". */
export function normalizeName(text: string): string {
  return foldCaseAndAccents(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}
