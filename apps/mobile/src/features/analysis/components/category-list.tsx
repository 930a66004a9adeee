import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { AppText } from '@/shared/components/app-text';
import { TextButton } from '@/shared/components/text-button';

import { openCategorySpending } from '../lib/navigation';
import { selectCategoryShares } from '../lib/spending';
import { ShareRow } from './share-row';

interface CategoryListProps {
  month: string;
  /** How many rows are shown until the user expands the list. */
  collapsedCount?: number;
}

export function CategoryList({ month, collapsedCount = Infinity }: CategoryListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const categories = useAppSelector(selectCategoriesById);
  const shares = useAppSelector((state) => selectCategoryShares(state, month));
  if (shares.length === 0) {
    return (
      <View className="items-center pt-4">
        <AppText variant="label" tone="secondary">
          {t('analysis.noSpending')}
        </AppText>
        <TextButton label={t('analysis.addExpense')} onPress={() => router.push('/quick-add')} />
      </View>
    );
  }
  const visibleShares = isExpanded ? shares : shares.slice(0, collapsedCount);
  return (
    <View>
      {visibleShares.map(({ categoryId, amountJpy, share }, index) => (
        <ShareRow
          key={categoryId}
          title={getCategoryName(categories.get(categoryId))}
          icon={<CategoryIcon categoryId={categoryId} />}
          share={amountJpy < 0 ? t('analysis.refund') : share}
          amountJpy={amountJpy}
          isLast={index === visibleShares.length - 1}
          onPress={() => openCategorySpending(categoryId, month)}
        />
      ))}
      {shares.length > collapsedCount && (
        <TextButton
          label={t(isExpanded ? 'analysis.fewerCategories' : 'analysis.allCategories')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
