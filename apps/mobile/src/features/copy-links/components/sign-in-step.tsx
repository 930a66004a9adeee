import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SecurityNote } from '@/features/linking/components/security-note';
import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { FormTextField } from '@/shared/components/form-fields';
import { IconTile } from '@/shared/components/icon-tile';
import { Screen } from '@/shared/components/screen';
import { useTheme } from '@/shared/theme/theme';

import { type GeneralLedgerSession, useSignInForm } from '../lib/use-sign-in-form';

export function SignInStep({
  onSignedIn,
}: {
  onSignedIn: (session: GeneralLedgerSession) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const { form, action, submitForm } = useSignInForm(onSignedIn);
  return (
    <Screen
      title={t('copyLinks.title')}
      footer={
        <>
          {action.errorMessage && <Banner tone="danger" message={action.errorMessage} />}
          <Button
            label={t('copyLinks.signIn')}
            isDisabled={isOffline}
            isLoading={action.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <View className="items-center gap-2 pb-5 pt-3">
        <IconTile icon={Copy} color={colors.primary} size={64} />
        <AppText variant="header" className="mt-1 text-center">
          {t('copyLinks.signInTitle')}
        </AppText>
        <AppText variant="label" tone="secondary" className="text-center">
          {t('copyLinks.signInMessage')}
        </AppText>
      </View>
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="email"
          label={t('copyLinks.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          isPassword
          control={form.control}
          name="password"
          label={t('copyLinks.password')}
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={() => submitForm()}
        />
        <SecurityNote messages={[t('copyLinks.passwordNote')]} />
      </View>
    </Screen>
  );
}
