import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { AccountType } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { GradientCard } from '@/shared/components/gradient-card';
import { HeroAmount } from '@/shared/components/hero-amount';
import { SCREEN_PADDING } from '@/shared/components/screen';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

const CARD_PADDING = 24;

interface AccountCardProps {
  type: AccountType;
  name: string;
  balanceJpy: number;
  /** Below the balance. */
  caption: string;
  /** At the right of `name`. */
  button?: ReactNode;
}

/** An account at the width of the screen, in the colors of its card on Home. */
export function AccountCard({ type, name, balanceJpy, caption, button }: AccountCardProps) {
  const { icon: Icon, gradient } = ACCOUNT_TYPE_STYLES[type];
  const contentWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING);
  return (
    <GradientCard colors={gradient}>
      <View className="mb-4 flex-row items-center gap-2.5">
        <Icon size={20} color="white" />
        <AppText variant="bodyStrong" tone="white" numberOfLines={2} className="flex-1">
          {name}
        </AppText>
        {button}
      </View>
      <HeroAmount amountJpy={balanceJpy} tone="white" maxFontSize={34} maxWidth={contentWidth} />
      <AppText variant="meta" tone="white" className="mt-1 opacity-90">
        {caption}
      </AppText>
    </GradientCard>
  );
}
