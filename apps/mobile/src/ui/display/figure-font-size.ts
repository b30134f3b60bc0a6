import { TEXT_VARIANTS } from '../theme';

/** How many characters fit on one line at 320 points wide, at each variant's largest font scale. */
const MAX_CHARACTER_COUNTS = { display: 9, title: 8, heading: 12 };

/** Reduces the font size of `variant` for a long number, which would otherwise wrap between two digits. */
export function calculateFigureFontSize(
  value: string,
  variant: keyof typeof MAX_CHARACTER_COUNTS,
): number {
  const longestWordLength = Math.max(...value.split(' ').map((word) => word.length));
  return (
    TEXT_VARIANTS[variant].fontSize * Math.min(1, MAX_CHARACTER_COUNTS[variant] / longestWordLength)
  );
}
