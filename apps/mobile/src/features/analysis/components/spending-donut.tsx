import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import { selectPeriodTotals } from '@/ledger/selectors/transactions';
import { AppText } from '@/shared/components/app-text';
import { DONUT_HOLE_SIZE, DonutChart } from '@/shared/components/charts/donut-chart';
import { HeroAmount } from '@/shared/components/hero-amount';
import { Touchable } from '@/shared/components/touchable';
import { formatYen } from '@/shared/lib/money';
import { getCategoryStyle } from '@/shared/theme/category-styles';

import { openCategorySpending } from '../lib/navigation';
import { selectCategoryShares } from '../lib/spending';
import { SpendingChangeText } from './spending-change-text';

const CENTER_WIDTH = DONUT_HOLE_SIZE - 16;

interface CenterFigureProps {
  label: string | undefined;
  amountJpy: number;
  children: ReactNode;
}

function CenterFigure({ label, amountJpy, children }: CenterFigureProps) {
  return (
    <View className="items-center" style={{ width: CENTER_WIDTH, pointerEvents: 'none' }}>
      <AppText variant="meta" tone="secondary" numberOfLines={1} className="max-w-full">
        {label}
      </AppText>
      <HeroAmount amountJpy={amountJpy} maxFontSize={26} maxWidth={CENTER_WIDTH} />
      <View className="max-w-[124px]">{children}</View>
    </View>
  );
}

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
      {selectedShare ? (
        <Touchable onPress={() => openCategorySpending(selectedShare.categoryId, month)}>
          <CenterFigure
            label={descriptions.get(selectedShare.categoryId)}
            amountJpy={selectedShare.amountJpy}
          >
            <AppText variant="metaStrong" tone="primary">
              {t('analysis.showTransactions')}
            </AppText>
          </CenterFigure>
        </Touchable>
      ) : (
        <CenterFigure label={t('analysis.spending')} amountJpy={spendingJpy}>
          <SpendingChangeText month={month} />
        </CenterFigure>
      )}
    </DonutChart>
  );
}
