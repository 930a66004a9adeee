import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsPremium, selectUser } from '@/ledger/selectors/snapshot';
import { AmountEditSheet } from '@/shared/components/amount-edit-sheet';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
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
      <FieldRow
        label={t('notifications.settings.threshold')}
        value={t('notifications.settings.thresholdValue', { amount: formatYen(thresholdJpy) })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <AmountEditSheet
          title={t('notifications.settings.threshold')}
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
        title={t('notifications.settings.largeMovement')}
        hint={t('notifications.settings.largeMovementHint', { email })}
        isOn={isOn}
        onChange={saveIsOn}
      />
      {isActive && <ThresholdRow />}
      {isActive && !isEmailVerified && (
        <AppText variant="meta" tone="secondary" className="pt-2.5">
          {t('notifications.settings.unverifiedHint')}
        </AppText>
      )}
    </>
  );
}
