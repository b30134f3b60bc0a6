import type { ExpenseCategory } from '@all-one/domain/expenses';
import type { ReactNode } from 'react';
import { IconBadge } from '../../ui';
import { CATEGORY_ICONS } from './expense-labels';

export function CategoryBadge({
  category,
  isFilled,
}: {
  category: ExpenseCategory;
  isFilled?: boolean;
}): ReactNode {
  return <IconBadge name={CATEGORY_ICONS[category]} color={category} isFilled={isFilled} />;
}
