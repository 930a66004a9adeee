import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '@/features/app-lock/components/app-lock-row';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';

import { BankDataRow } from './bank-data-row';

export function PrivacySection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.sections.privacy')} />
      <AppLockRow />
      <BankDataRow />
      <ListRow
        icon={Download}
        title={t('settings.export.title')}
        onPress={() => router.push('/settings/export')}
        isLast
      />
    </>
  );
}
