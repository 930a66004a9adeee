import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import type { BudgetSuggestion } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { ListRow } from '@/shared/components/list-row';
import { ProgressRow } from '@/shared/components/progress-row';
import { formatYen } from '@/shared/lib/money';
import { getCategoryStyle } from '@/shared/theme/category-styles';
import { useTheme } from '@/shared/theme/theme';

import type { CategoryBudget } from '../lib/budget';
import { formatSuggestion } from '../lib/suggestion-text';
import { RemainingAmount } from './remaining-amount';

interface CategoryBudgetRowProps {
  budget: CategoryBudget;
  suggestion: BudgetSuggestion | undefined;
  isLast: boolean;
  onPress: () => void;
}

export function CategoryBudgetRow({ budget, suggestion, ...props }: CategoryBudgetRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { categoryId, spentJpy, limitJpy } = budget;
  const title = getCategoryName(useAppSelector(selectCategoriesById).get(categoryId));
  const rowProps = { ...props, title, leading: <CategoryIcon categoryId={categoryId} /> };
  const suggestionText = suggestion && formatSuggestion(suggestion);
  if (limitJpy === 0) {
    const spentText = t('budgets.spent', { amount: formatYen(spentJpy) });
    return (
      <ListRow
        {...rowProps}
        subtitle={[spentText, suggestionText].filter(Boolean).join(t('common.separator'))}
        hasChevron={false}
        trailing={
          <AppText variant="labelStrong" tone="primary">
            {t('budgets.setLimit')}
          </AppText>
        }
      />
    );
  }
  return (
    <ProgressRow
      {...rowProps}
      value={<RemainingAmount spending={budget} variant="bodyStrong" />}
      progress={spentJpy / limitJpy}
      color={spentJpy > limitJpy ? colors.danger : getCategoryStyle(categoryId).color}
      notes={[`${formatYen(spentJpy)} / ${formatYen(limitJpy)}`, suggestionText]}
    />
  );
}
