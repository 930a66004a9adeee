import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getAccountLabel } from '@/ledger/names';
import type { Account } from '@/ledger/types';
import { AppText, MAX_FONT_SCALE } from '@/shared/components/app-text';
import { GradientCard } from '@/shared/components/gradient-card';
import { Touchable } from '@/shared/components/touchable';
import { formatYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';
import { useTheme } from '@/shared/theme/theme';

import { selectOrderedAccounts } from '../lib/account-selectors';

const BASE_CARD_WIDTH = 156;
const CARD_GAP = 10;
const LONG_AMOUNT_LENGTH = '¥999,999,999'.length;

function CarouselCard({ account, width }: { account: Account; width: number }) {
  const { t } = useTranslation();
  const label = getAccountLabel(account);
  const balance = formatYen(account.balanceJpy);
  return (
    <Touchable onPress={() => router.push(`/accounts/${account.id}`)} style={{ width }}>
      <GradientCard size="small" colors={ACCOUNT_TYPE_STYLES[account.type].gradient}>
        <AppText variant="labelStrong" tone="white" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="meta" tone="white" numberOfLines={1} className="mb-1.5 opacity-90">
          {label === account.name ? t(`accounts.types.${account.type}`) : account.name}
        </AppText>
        <AppText
          variant={balance.length < LONG_AMOUNT_LENGTH ? 'section' : 'labelStrong'}
          tone="white"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="min-h-6"
        >
          {balance}
        </AppText>
      </GradientCard>
    </Touchable>
  );
}

export function AccountCarousel() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accounts = useAppSelector(selectOrderedAccounts);
  const { fontScale } = useWindowDimensions();
  const width = BASE_CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return (
    <View className="-mx-5 mt-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + CARD_GAP}
        decelerationRate="fast"
        contentContainerClassName="gap-2.5 px-5"
      >
        {accounts.map((account) => (
          <CarouselCard key={account.id} account={account} width={width} />
        ))}
        <Touchable
          onPress={() => router.push('/link')}
          className="min-h-[88px] items-center justify-center gap-1 rounded-input bg-primaryTint"
          style={{ width }}
        >
          <Plus size={20} color={colors.primary} />
          <AppText variant="labelStrong" tone="primary">
            {t('accounts.add')}
          </AppText>
        </Touchable>
      </ScrollView>
    </View>
  );
}
