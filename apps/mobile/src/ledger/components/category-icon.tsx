import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';

import { IconTile } from '@/shared/components/icon-tile';
import { getCategoryStyle, NEUTRAL_COLOR } from '@/shared/theme/category-styles';

import { useAppSelector } from '../hooks';
import { hasCategory } from '../row-kinds';
import { selectCategoriesById } from '../selectors/snapshot';
import { getTopLevelId } from '../totals';
import type { Transaction } from '../types';

export function CategoryIcon({ categoryId, size }: { categoryId: string; size?: number }) {
  const topLevelId = useAppSelector((state) =>
    getTopLevelId(categoryId, selectCategoriesById(state)),
  );
  return <IconTile {...getCategoryStyle(topLevelId, categoryId)} size={size} />;
}

export function TransactionIcon({ row, size }: { row: Transaction; size?: number }) {
  if (hasCategory(row)) {
    return <CategoryIcon categoryId={row.categoryId} size={size} />;
  }
  const icon = row.kind === 'transfer' ? ArrowLeftRight : Scale;
  return <IconTile icon={icon} color={NEUTRAL_COLOR} size={size} />;
}
