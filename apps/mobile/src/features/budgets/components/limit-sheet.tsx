import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openCategorySpending } from '@/features/analysis/lib/navigation';
import { AmountRequestSheet } from '@/ledger/components/amount-request-sheet';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import type { BudgetSuggestion } from '@/shared/api/generated';
import { Chip } from '@/shared/components/chip';
import { formatDate } from '@/shared/i18n/date-format';
import { getCategoryStyle } from '@/shared/theme/category-styles';

import type { CategoryBudget } from '../lib/budget';
import { formatSuggestion } from '../lib/suggestion-text';
import { useSetLimits } from '../lib/use-budget-requests';
import { BudgetSummary } from './budget-summary';

interface LimitSheetProps {
  month: string;
  budget: CategoryBudget;
  suggestion: BudgetSuggestion | undefined;
  onClose: () => void;
}

export function LimitSheet({ month, budget, suggestion, onClose }: LimitSheetProps) {
  const { t } = useTranslation();
  const { categoryId, spentJpy } = budget;
  const category = useAppSelector(selectCategoriesById).get(categoryId);
  const [limitJpy, setLimitJpy] = useState(budget.limitJpy || null);
  const setLimits = useSetLimits(month);
  const saveLimit = (amountJpy: number) => setLimits([{ categoryId, limitJpy: amountJpy }]);
  const removal = { label: t('budgets.removeLimit'), onRemove: () => saveLimit(0) };
  const openTransactions = () => {
    onClose();
    openCategorySpending(categoryId, month);
  };
  return (
    <AmountRequestSheet
      title={getCategoryName(category)}
      label={t('budgets.monthlyLimit')}
      hint={t('budgets.carriesForward', { month: formatDate(month, 'month') })}
      amountJpy={limitJpy}
      onChange={setLimitJpy}
      onSave={saveLimit}
      removal={budget.limitJpy > 0 ? removal : undefined}
      onClose={onClose}
    >
      <View className="my-2 flex-row flex-wrap gap-x-2">
        {suggestion && (
          <Chip
            icon={Sparkles}
            label={formatSuggestion(suggestion)}
            isSelected={limitJpy === suggestion.suggestedJpy}
            onPress={() => setLimitJpy(suggestion.suggestedJpy)}
          />
        )}
        <Chip
          icon={ReceiptText}
          label={t('analysis.showTransactions')}
          onPress={openTransactions}
        />
      </View>
      {limitJpy ? (
        <BudgetSummary
          month={month}
          spending={{ spentJpy, limitJpy }}
          color={getCategoryStyle(categoryId).color}
        />
      ) : null}
    </AmountRequestSheet>
  );
}
