import { Screen } from '@/shared/components/screen';

export function TransactionsScreen() {
  return <Screen title="transactions">{null}</Screen>;
}
