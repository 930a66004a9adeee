import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { Banner } from '@/shared/components/banner';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';

import { SendActions } from '../components/send-actions';
import { useNewTicketForm } from '../lib/use-ticket-forms';

export function NewTicketScreen() {
  const { t } = useTranslation();
  const { email } = useAppSelector(selectUser);
  const { form, action, submitForm, isSaved } = useNewTicketForm();
  return (
    <Screen title={t('support.newTicket')} footer={<SendActions {...action} onSend={submitForm} />}>
      <View className="gap-4">
        <FormTextField
          control={form.control}
          name="subject"
          label={t('support.subject')}
          placeholder={t('support.subjectPlaceholder')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <FormTextField
          multiline
          control={form.control}
          name="body"
          label={t('support.body')}
          placeholder={t('support.bodyPlaceholder')}
          hint={t('support.replyDestination', { email })}
        />
        <Banner tone="secondary" icon={ShieldCheck} message={t('support.secretsWarning')} />
      </View>
      <DiscardGuard hasInput={form.formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
