import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { Banner } from '@/shared/components/banner';

export function VerifyEmailBanner() {
  const { t } = useTranslation();
  const { isEmailVerified } = useAppSelector(selectUser);
  if (isEmailVerified) return null;
  return (
    <Banner
      className="mt-3"
      tone="primary"
      icon={Mail}
      message={t('settings.email.banner')}
      action={{
        label: t('settings.email.bannerAction'),
        onPress: () => router.push('/settings/verify-email'),
      }}
    />
  );
}
