import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '@/features/app-lock/components/app-lock-row';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import { SwitchRow } from '@/shared/components/switch-row';

import { useProfileUpdate } from '../lib/use-profile-update';

export function PrivacySection() {
  const { t } = useTranslation();
  const { saveProfile, pendingUpdate } = useProfileUpdate();
  const user = useAppSelector(selectUser);
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <SectionHeader title={t('settings.sections.privacy')} />
      <AppLockRow />
      <SwitchRow
        icon={Handshake}
        title={t('settings.bankData.title')}
        subtitle={t('settings.bankData.description')}
        isOn={pendingUpdate?.bankDataConsent ?? user.bankDataConsent}
        isDisabled={isOffline}
        onChange={(bankDataConsent) => saveProfile({ bankDataConsent })}
      />
      <ListRow
        icon={Download}
        title={t('settings.export.title')}
        onPress={() => router.push('/settings/export')}
        isLast
      />
    </>
  );
}
