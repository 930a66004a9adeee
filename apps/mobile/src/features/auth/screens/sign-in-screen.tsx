import { Screen } from '@/shared/components/screen';

export function SignInScreen() {
  return <Screen title="sign-in">{null}</Screen>;
}
