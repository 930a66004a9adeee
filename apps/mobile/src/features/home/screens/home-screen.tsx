import { Screen } from '@/shared/components/screen';

export function HomeScreen() {
  return <Screen title="home">{null}</Screen>;
}
