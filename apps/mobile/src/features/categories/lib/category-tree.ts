import { UNCATEGORIZED } from '@/ledger/names';
import type { Category } from '@/ledger/types';

/** User-defined categories come first. Uncategorized is omitted because it cannot be edited. */
export function listTopLevelCategories(categories: Category[], isIncome: boolean): Category[] {
  return categories
    .filter(({ id, parentId }) => parentId === null && id !== UNCATEGORIZED)
    .filter((category) => category.isIncome === isIncome)
    .sort((first, second) => Number(second.userDefined) - Number(first.userDefined));
}

export function listSubcategories(categories: Category[], parentId: string): Category[] {
  return categories.filter((category) => category.parentId === parentId);
}
