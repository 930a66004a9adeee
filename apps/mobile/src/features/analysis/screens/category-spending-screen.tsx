import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupSwitcher } from '@/features/groups/components/group-switcher';
import { CategoryIcon } from '@/ledger/components/category-icon';
import { MonthSwitcher } from '@/ledger/components/month-switcher';
import { TransactionList } from '@/ledger/components/transaction-list';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import {
  selectActiveGroup,
  selectCategoriesById,
  selectIsPremium,
} from '@/ledger/selectors/snapshot';
import { sumTotals } from '@/ledger/totals';
import { useMonthParam } from '@/ledger/use-month-param';
import { AppText } from '@/shared/components/app-text';
import { Chip, ChipRow } from '@/shared/components/chip';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { formatYen } from '@/shared/lib/money';

import { AnimatedAmount } from '../components/animated-amount';
import { CategoryTrend } from '../components/category-trend';
import { SpendingChangeText } from '../components/spending-change-text';
import { selectCategoryRows, sumBySubcategory } from '../lib/spending';

export function CategorySpendingScreen() {
  const { t } = useTranslation();
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  const [month, setMonth] = useMonthParam();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isPremium = useAppSelector(selectIsPremium);
  const activeGroup = useAppSelector(selectActiveGroup);
  const categories = useAppSelector(selectCategoriesById);
  const categoryRows = useAppSelector((state) => selectCategoryRows(state, month, categoryId));
  const subcategories = sumBySubcategory(categoryRows);
  const filterId =
    subcategories.length > 1 && categoryRows.some((row) => row.categoryId === selectedId)
      ? selectedId
      : null;
  const rows = useMemo(
    () => categoryRows.filter((row) => filterId === null || row.categoryId === filterId),
    [categoryRows, filterId],
  );
  const getChipName = (id: string) =>
    id === categoryId ? t('analysis.noSubcategory') : getCategoryName(categories.get(id));

  const header = (
    <View className="gap-3">
      <View className="items-center gap-1">
        {activeGroup && <GroupSwitcher />}
        <CategoryIcon categoryId={categoryId} size={52} />
        <AppText role="heading" variant="bodyStrong" className="text-center">
          {getCategoryName(categories.get(categoryId))}
        </AppText>
        <AnimatedAmount amountJpy={sumTotals(categoryRows).spendingJpy} maxFontSize={32} />
        <SpendingChangeText month={month} categoryId={categoryId} />
      </View>
      {isPremium && (
        <CategoryTrend categoryId={categoryId} month={month} onSelectMonth={setMonth} />
      )}
      {subcategories.length > 1 && (
        <ChipRow>
          <Chip
            role="radio"
            label={t('analysis.allSubcategories')}
            isSelected={filterId === null}
            onPress={() => setSelectedId(null)}
          />
          {subcategories.map(([id, amountJpy]) => (
            <Chip
              key={id}
              role="radio"
              label={`${getChipName(id)} ${formatYen(amountJpy)}`}
              isSelected={id === filterId}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
  return (
    <Screen isScrollable={false} title={<MonthSwitcher month={month} onChange={setMonth} />}>
      <TransactionList
        rows={rows}
        header={header}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('analysis.noSpending')}
            message={t('analysis.tryAnotherMonth')}
          />
        }
      />
    </Screen>
  );
}
