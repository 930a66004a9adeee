import { Screen } from '@/shared/components/screen';

export function MenuScreen() {
  return <Screen title="menu">{null}</Screen>;
}
