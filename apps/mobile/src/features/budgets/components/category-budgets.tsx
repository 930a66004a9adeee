import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '@/shared/components/text-button';

import type { MonthBudget } from '../lib/budget';
import { useSuggestions } from '../lib/use-budget-requests';
import { CategoryBudgetRow } from './category-budget-row';
import { LimitSheet } from './limit-sheet';

/** Keeps the list from being empty before the first limit or expense. */
const MIN_ROW_COUNT = 4;

/** Lists the categories with a limit or with spending, and the rest on request. */
export function CategoryBudgets({ month, budget }: { month: string; budget: MonthBudget }) {
  const { t } = useTranslation();
  const suggestions = useSuggestions().data;
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const items = [...budget.limitedCategories, ...budget.otherCategories];
  const activeItems = items.filter(
    ({ limitJpy, spentJpy }, index) => limitJpy > 0 || spentJpy !== 0 || index < MIN_ROW_COUNT,
  );
  const visibleItems = isExpanded ? items : activeItems;
  const editedItem = items.find(({ categoryId }) => categoryId === editedId);
  const findSuggestion = (id: string) => suggestions?.find(({ categoryId }) => categoryId === id);
  return (
    <View>
      {visibleItems.map((item, index) => (
        <CategoryBudgetRow
          key={item.categoryId}
          budget={item}
          suggestion={findSuggestion(item.categoryId)}
          isLast={index === visibleItems.length - 1}
          onPress={() => setEditedId(item.categoryId)}
        />
      ))}
      {activeItems.length < items.length && (
        <TextButton
          label={t(isExpanded ? 'budgets.hideOthers' : 'budgets.showOthers')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {editedItem && (
        <LimitSheet
          month={month}
          budget={editedItem}
          suggestion={findSuggestion(editedItem.categoryId)}
          onClose={() => setEditedId(null)}
        />
      )}
    </View>
  );
}
