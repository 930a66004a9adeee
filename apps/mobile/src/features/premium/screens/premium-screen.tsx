import { Screen } from '@/shared/components/screen';

export function PremiumScreen() {
  return <Screen title="premium">{null}</Screen>;
}
