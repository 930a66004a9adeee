import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import type { BudgetSuggestion } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { CheckRow } from '@/shared/components/check-row';
import { formatYen } from '@/shared/lib/money';

import { selectMonthBudget } from '../lib/budget';

interface SuggestionListProps {
  month: string;
  suggestions: readonly BudgetSuggestion[];
  skippedIds: readonly string[];
  onChange: (skippedIds: string[]) => void;
}

export function SuggestionList({ month, suggestions, skippedIds, onChange }: SuggestionListProps) {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategoriesById);
  const { limitedCategories } = useAppSelector((state) => selectMonthBudget(state, month));
  const sources = new Set(suggestions.map(({ source }) => source));
  const describeSuggestion = ({ categoryId, source }: BudgetSuggestion) => {
    const budget = limitedCategories.find((item) => item.categoryId === categoryId);
    const currentText = budget && t('budgets.currentLimit', { amount: formatYen(budget.limitJpy) });
    return [t(`budgets.sources.${source}`), currentText]
      .filter(Boolean)
      .join(t('common.separator'));
  };
  return (
    <View>
      {suggestions.map((suggestion, index) => {
        const { categoryId } = suggestion;
        return (
          <CheckRow
            key={categoryId}
            title={getCategoryName(categories.get(categoryId))}
            subtitle={describeSuggestion(suggestion)}
            leading={<CategoryIcon categoryId={categoryId} />}
            value={formatYen(suggestion.suggestedJpy)}
            isLast={index === suggestions.length - 1}
            isChecked={!skippedIds.includes(categoryId)}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? skippedIds.filter((id) => id !== categoryId)
                  : [...skippedIds, categoryId],
              )
            }
          />
        );
      })}
      <View className="mt-3 gap-2">
        {[...sources].map((source) => (
          <AppText key={source} variant="meta" tone="secondary">
            {t(`budgets.sourceNotes.${source}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
