import { EXPENSE_CATEGORIES, type ExpenseCategory } from '@all-one/domain/expenses';
import { capitalizeFirstLetter } from '@all-one/domain/text';
import type { PreviewBuilder } from '../preview-builder';

const MAX_CATEGORY_COUNT = 100;

export const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((value) => ({
  value,
  label: capitalizeFirstLetter(value),
}));

const KEYWORDS: Partial<Record<ExpenseCategory, RegExp>> = {
  food: /food|grocer|dining|eating|restaurant|cafe|coffee/,
  transport: /transport|travel|fuel|\b(car|gas|auto|taxi)\b/,
  shopping: /shop|cloth|merchandise|gift/,
  bills: /bill|utilit|\brent|insurance|phone|subscription/,
  health: /health|medic|pharma|fitness/,
  education: /educat|school|tuition|book/,
  fun: /entertain|leisure|hobb|game/,
};

/** Maps the file's category names to `ExpenseCategory`, with a question for each unknown name. */
export function createCategoryResolver(builder: PreviewBuilder): (text: string) => ExpenseCategory {
  const categoryByName = new Map<string, ExpenseCategory>(
    EXPENSE_CATEGORIES.map((category) => [category, category]),
  );

  return (text) => {
    const name = text.toLowerCase() || 'other';
    const knownCategory = categoryByName.get(name);
    if (knownCategory) return knownCategory;
    if (categoryByName.size >= MAX_CATEGORY_COUNT) {
      builder.warnings.add(
        'The file has too many categories to ask about each, so the rest become Other.',
      );
      return 'other';
    }
    const category = builder.askQuestion({
      id: `category:${name}`,
      kind: 'choice',
      prompt: `Which category is “${text}”?`,
      options: CATEGORY_OPTIONS,
      suggestedAnswer:
        EXPENSE_CATEGORIES.find((candidate) => KEYWORDS[candidate]?.test(name)) ?? 'other',
    });
    categoryByName.set(name, category);
    return category;
  };
}
