import { UNCATEGORIZED } from '@/ledger/names';
import type { Category } from '@/ledger/types';

/** The user's own come first; Uncategorized is a state, not a category to manage. */
export function listTopLevelCategories(categories: Category[], isIncome: boolean): Category[] {
  return categories
    .filter(({ id, parentId }) => parentId === null && id !== UNCATEGORIZED)
    .filter((category) => category.isIncome === isIncome)
    .sort((first, second) => Number(second.userDefined) - Number(first.userDefined));
}

export function listSubcategories(categories: Category[], parentId: string): Category[] {
  return categories.filter((category) => category.parentId === parentId);
}
