import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { AppText } from '@/shared/components/app-text';
import { HeroAmount } from '@/shared/components/hero-amount';
import { SCREEN_PADDING } from '@/shared/components/screen';
import { formatYen } from '@/shared/lib/money';

import { selectBalanceTotals } from '../lib/account-selectors';

const AMOUNT_GAP = 20;
/** With less width for each character, the amounts are stacked instead of side by side. */
const MIN_CHARACTER_WIDTH = 12;

export function BalanceSummary() {
  const { t } = useTranslation();
  const { assetsJpy, liabilitiesJpy } = useAppSelector(selectBalanceTotals);
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_PADDING - AMOUNT_GAP;
  // Dividing the width by character count gives both amounts the same font size.
  const characterWidth = availableWidth / (formatYen(assetsJpy) + formatYen(liabilitiesJpy)).length;
  const isStacked = characterWidth < MIN_CHARACTER_WIDTH;
  const renderTotal = (label: string, amountJpy: number, alignmentClass: string) => (
    <View
      accessible
      className={isStacked ? 'flex-row items-center justify-between' : alignmentClass}
    >
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <HeroAmount
        amountJpy={amountJpy}
        maxFontSize={isStacked ? 20 : 26}
        maxWidth={isStacked ? undefined : characterWidth * formatYen(amountJpy).length}
      />
    </View>
  );
  return (
    <View className={clsx('justify-between gap-y-1 pb-1', !isStacked && 'flex-row')}>
      {renderTotal(t('accounts.assets'), assetsJpy, 'items-start')}
      {renderTotal(t('accounts.liabilities'), liabilitiesJpy, 'items-end')}
    </View>
  );
}
