import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './app-text';
import { GradientCard } from './gradient-card';
import { HeroAmount } from './hero-amount';
import { SCREEN_PADDING } from './screen';

const CARD_PADDING = 24;

interface AmountCardProps {
  icon: LucideIcon;
  gradient: readonly [string, string];
  name: string;
  amountJpy: number;
  /** Below the amount. */
  caption: string;
  /** At the right of `name`. */
  button?: ReactNode;
}

/** An account or a goal, at the width of the screen. */
export function AmountCard({
  icon: Icon,
  gradient,
  name,
  amountJpy,
  caption,
  button,
}: AmountCardProps) {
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
      <HeroAmount amountJpy={amountJpy} tone="white" maxFontSize={34} maxWidth={contentWidth} />
      <AppText variant="meta" tone="white" className="mt-1 opacity-90">
        {caption}
      </AppText>
    </GradientCard>
  );
}
