import { router } from 'expo-router';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsPremium, selectUser } from '@/ledger/selectors/snapshot';
import { AmountEditSheet } from '@/shared/components/amount-edit-sheet';
import { Banner } from '@/shared/components/banner';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import { formatYen } from '@/shared/lib/money';

import { usePreference } from '../lib/use-preference';
import { PremiumBadge, PremiumSwitchRow } from './premium-switch-row';

function ThresholdRow() {
  const { t } = useTranslation();
  const [thresholdJpy, saveThreshold] = usePreference('alertThresholdJpy');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={JapaneseYen}
        isLast
        title={t('notifications.settings.threshold')}
        value={t('notifications.settings.thresholdValue', { amount: formatYen(thresholdJpy) })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <AmountEditSheet
          title={t('notifications.settings.largeMovement')}
          label={t('notifications.settings.thresholdField')}
          value={thresholdJpy}
          onSave={saveThreshold}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function EmailSection() {
  const { t } = useTranslation();
  const { email, isEmailVerified } = useAppSelector(selectUser);
  const isPremium = useAppSelector(selectIsPremium);
  const [isOn, saveIsOn] = usePreference('alertEmailOn');
  const isActive = isPremium && isOn;
  return (
    <>
      <SectionHeader title={t('notifications.settings.emailSection')} right={<PremiumBadge />} />
      <PremiumSwitchRow
        icon={Mail}
        title={t('notifications.settings.largeMovement')}
        isLast={!isActive}
        subtitle={t('notifications.settings.largeMovementHint', { email })}
        isOn={isOn}
        onChange={saveIsOn}
      />
      {isActive && <ThresholdRow />}
      {isActive && !isEmailVerified && (
        <Banner
          tone="warning"
          message={t('notifications.settings.unverifiedHint')}
          action={{
            label: t('settings.email.bannerAction'),
            onPress: () => router.push('/settings/verify-email'),
          }}
        />
      )}
    </>
  );
}
