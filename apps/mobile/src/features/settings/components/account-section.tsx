import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { Badge } from '@/shared/components/badge';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';

export function AccountSection() {
  const { t } = useTranslation();
  const { email, isEmailVerified } = useAppSelector(selectUser);
  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      {!isEmailVerified && (
        <ListRow
          icon={MailCheck}
          title={t('settings.email.verifyTitle')}
          trailing={<Badge tone="warning" label={t('settings.email.unverified')} />}
          onPress={() => router.push('/settings/verify-email')}
        />
      )}
      <ListRow
        icon={Mail}
        title={t('settings.email.changeTitle')}
        subtitle={email}
        onPress={() => router.push('/settings/email')}
      />
      <ListRow
        icon={KeyRound}
        title={t('settings.password.title')}
        onPress={() => router.push('/settings/password')}
        isLast
      />
    </>
  );
}
