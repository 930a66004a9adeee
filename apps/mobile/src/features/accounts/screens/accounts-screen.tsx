import { Screen } from '@/shared/components/screen';

export function AccountsScreen() {
  return <Screen title="accounts">{null}</Screen>;
}
