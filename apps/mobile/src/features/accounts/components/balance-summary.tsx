import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { AppText } from '@/shared/components/app-text';
import { HeroAmount } from '@/shared/components/hero-amount';
import { SCREEN_PADDING } from '@/shared/components/screen';

import { selectBalanceTotals } from '../lib/account-selectors';

export function BalanceSummary() {
  const { t } = useTranslation();
  const { assetsJpy, liabilitiesJpy } = useAppSelector(selectBalanceTotals);
  const amountProps = {
    maxFontSize: 26,
    maxWidth: useWindowDimensions().width / 2 - SCREEN_PADDING,
  };
  return (
    <View className="flex-row justify-between pb-1">
      <View accessible>
        <AppText variant="label" tone="secondary">
          {t('accounts.assets')}
        </AppText>
        <HeroAmount amountJpy={assetsJpy} {...amountProps} />
      </View>
      <View accessible className="items-end">
        <AppText variant="label" tone="secondary">
          {t('accounts.liabilities')}
        </AppText>
        <HeroAmount amountJpy={liabilitiesJpy} {...amountProps} />
      </View>
    </View>
  );
}
