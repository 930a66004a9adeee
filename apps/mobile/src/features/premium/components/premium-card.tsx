import Crown from 'lucide-react-native/icons/crown';

import { AppText } from '@/shared/components/app-text';
import { GradientCard } from '@/shared/components/gradient-card';

const GRADIENT = ['#7c35e8', '#2e1678'] as const;
const GOLD = '#fcd479';

export function PremiumCard({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <GradientCard colors={GRADIENT}>
      <Crown size={30} color={GOLD} />
      <AppText role="heading" variant="amount" tone="white" className="mt-3">
        {title}
      </AppText>
      <AppText variant="label" tone="white" className="mt-1">
        {subtitle}
      </AppText>
    </GradientCard>
  );
}
