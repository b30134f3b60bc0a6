/** Lower-case words without accents or punctuation: "Währung (ISO)" and "wahrung_iso" give "wahrung iso". */
export function normalizeName(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
