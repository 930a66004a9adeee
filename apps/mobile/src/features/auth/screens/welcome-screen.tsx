import { Screen } from '@/shared/components/screen';

export function WelcomeScreen() {
  return <Screen title="welcome">{null}</Screen>;
}
