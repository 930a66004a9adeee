import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { AppText } from '@/shared/components/app-text';
import { HeroAmount } from '@/shared/components/hero-amount';
import { SCREEN_PADDING } from '@/shared/components/screen';
import { formatYen } from '@/shared/lib/money';

import { selectBalanceTotals } from '../lib/account-selectors';

const AMOUNT_GAP = 20;

export function BalanceSummary() {
  const { t } = useTranslation();
  const { assetsJpy, liabilitiesJpy } = useAppSelector(selectBalanceTotals);
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_PADDING - AMOUNT_GAP;
  // Sharing the width by length gives both amounts the same font size.
  const characterWidth = availableWidth / (formatYen(assetsJpy) + formatYen(liabilitiesJpy)).length;
  const renderAmount = (amountJpy: number) => (
    <HeroAmount
      amountJpy={amountJpy}
      maxFontSize={26}
      maxWidth={characterWidth * formatYen(amountJpy).length}
    />
  );
  return (
    <View className="flex-row justify-between pb-1">
      <View accessible>
        <AppText variant="label" tone="secondary">
          {t('accounts.assets')}
        </AppText>
        {renderAmount(assetsJpy)}
      </View>
      <View accessible className="items-end">
        <AppText variant="label" tone="secondary">
          {t('accounts.liabilities')}
        </AppText>
        {renderAmount(liabilitiesJpy)}
      </View>
    </View>
  );
}
