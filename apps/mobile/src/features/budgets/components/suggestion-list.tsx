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

function SuggestedAmount({ suggestedJpy, limitJpy }: { suggestedJpy: number; limitJpy?: number }) {
  const { t } = useTranslation();
  return (
    <View className="max-w-[44%] items-end gap-0.5">
      <AppText variant="bodyStrong">{formatYen(suggestedJpy)}</AppText>
      {limitJpy !== undefined && (
        <AppText variant="meta" tone="secondary" className="text-right">
          {t('budgets.currentLimit', { amount: formatYen(limitJpy) })}
        </AppText>
      )}
    </View>
  );
}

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
  const limits = new Map(limitedCategories.map((item) => [item.categoryId, item.limitJpy]));
  const sources = new Set(suggestions.map(({ source }) => source));
  return (
    <View>
      {suggestions.map(({ categoryId, suggestedJpy, source }, index) => (
        <CheckRow
          key={categoryId}
          title={getCategoryName(categories.get(categoryId))}
          subtitle={t(`budgets.sources.${source}`)}
          leading={<CategoryIcon categoryId={categoryId} size={36} />}
          trailing={
            <SuggestedAmount suggestedJpy={suggestedJpy} limitJpy={limits.get(categoryId)} />
          }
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
      ))}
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
