import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { selectPeriodTotals } from '@/ledger/selectors/transactions';
import { AppText } from '@/shared/components/app-text';
import { DONUT_HOLE_SIZE, DonutChart } from '@/shared/components/charts/donut-chart';
import { Touchable } from '@/shared/components/touchable';
import { formatYen } from '@/shared/lib/money';
import { getCategoryStyle } from '@/shared/theme/category-styles';

import { openCategorySpending } from '../lib/navigation';
import { selectCategoryShares } from '../lib/spending';
import { AnimatedAmount } from './animated-amount';
import { SpendingChangeText } from './spending-change-text';

const CENTER_WIDTH = DONUT_HOLE_SIZE - 16;

/** Tapping a slice shows its category in the center, which then opens the category's rows. */
export function SpendingDonut({ month }: { month: string }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const categories = useAppSelector(selectCategoriesById);
  const { spendingJpy } = useAppSelector((state) => selectPeriodTotals(state, month));
  const shares = useAppSelector((state) => selectCategoryShares(state, month)).filter(
    ({ amountJpy }) => amountJpy > 0,
  );
  const selectedShare = shares.find(({ categoryId }) => categoryId === selectedId);
  const descriptions = new Map(
    shares.map(({ categoryId, share }) => [
      categoryId,
      `${getCategoryName(categories.get(categoryId))} ${share}`,
    ]),
  );
  const details = [formatYen(spendingJpy), ...descriptions.values()].join(', ');
  return (
    <DonutChart
      summary={t('analysis.spendingSummary', { details })}
      slices={shares.map(({ categoryId, amountJpy }) => ({
        key: categoryId,
        value: amountJpy,
        color: getCategoryStyle(categoryId).color,
      }))}
      animationKey={month}
      selectedKey={selectedShare?.categoryId ?? null}
      onSelect={setSelectedId}
    >
      <View style={{ width: CENTER_WIDTH, pointerEvents: selectedShare ? 'auto' : 'none' }}>
        <Touchable
          role={selectedShare ? 'button' : 'none'}
          disabled={!selectedShare}
          onPress={() => selectedShare && openCategorySpending(selectedShare.categoryId, month)}
          className="items-center"
        >
          <AppText variant="meta" tone="secondary" numberOfLines={1} className="max-w-full">
            {selectedShare ? descriptions.get(selectedShare.categoryId) : t('analysis.spending')}
          </AppText>
          <AnimatedAmount
            amountJpy={selectedShare?.amountJpy ?? spendingJpy}
            maxFontSize={26}
            maxWidth={CENTER_WIDTH}
          />
          {selectedShare ? (
            <AppText variant="metaStrong" tone="primary">
              {t('analysis.showTransactions')}
            </AppText>
          ) : (
            <View className="max-w-[124px]">
              <SpendingChangeText month={month} />
            </View>
          )}
        </Touchable>
      </View>
    </DonutChart>
  );
}
