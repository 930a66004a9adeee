import { Screen } from '@/shared/components/screen';

export function QuickAddScreen() {
  return <Screen title="quick-add">{null}</Screen>;
}
