import type { ComponentProps } from 'react';

import { HeroAmount } from '@/shared/components/hero-amount';

import { useAnimatedValue } from '../lib/use-animated-value';

export function AnimatedAmount({ amountJpy, ...props }: ComponentProps<typeof HeroAmount>) {
  return <HeroAmount {...props} amountJpy={useAnimatedValue(amountJpy)} />;
}
