/** English plural suffixes with their singular replacements. The first match applies. */
const SINGULAR_RULES = [
  { pattern: /(calorie|cookie|movie|smoothie|veggie)s$/i, replacement: '$1' },
  { pattern: /(\w{2})ies$/i, replacement: '$1y' },
  { pattern: /(ss|sh|[nt]ch|x)es$/i, replacement: '$1' },
  { pattern: /(\w[^\Wisu])s$/i, replacement: '$1' },
];

/** The user types `unit` in the plural. It is returned unchanged unless `amount` is 1 and a rule matches. */
export function inflectUnit(unit: string, amount: number): string {
  if (amount !== 1) return unit;
  // The noun of "cups of tea" precedes " of ".
  const [noun = '', ...qualifiers] = unit.split(' of ');
  const rule = SINGULAR_RULES.find(({ pattern }) => pattern.test(noun));
  return rule ? [noun.replace(rule.pattern, rule.replacement), ...qualifiers].join(' of ') : unit;
}
