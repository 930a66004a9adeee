import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { SecurityNote } from '@/shared/components/security-note';

import { useNewTicketForm } from '../lib/use-ticket-forms';

export function NewTicketScreen() {
  const { t } = useTranslation();
  const { email } = useAppSelector(selectUser);
  const form = useNewTicketForm();
  return (
    <Screen
      title={t('support.newTicket')}
      footer={<SubmitButton label={t('support.send')} action={form} onPress={form.submit} />}
    >
      <View className="gap-4 pt-2">
        <FormTextField
          control={form.control}
          name="subject"
          label={t('support.subject')}
          placeholder={t('support.subjectPlaceholder')}
          {...form.getNextFieldProps('body')}
        />
        <FormTextField
          multiline
          className="min-h-44 py-3.5"
          control={form.control}
          name="body"
          label={t('support.body')}
          placeholder={t('support.bodyPlaceholder')}
          hint={t('support.replyDestination', { email })}
        />
        <SecurityNote messages={[t('support.secretsWarning')]} />
      </View>
      <DiscardGuard hasInput={form.isDirty} isSaved={form.isSaved} />
    </Screen>
  );
}
