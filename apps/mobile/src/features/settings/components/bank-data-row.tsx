import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalSections } from '@/features/legal/components/legal-sections';
import { useLegalDocuments } from '@/features/legal/lib/use-legal-documents';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { SwitchRow } from '@/shared/components/switch-row';
import { showSuccessToast } from '@/shared/components/toast';

import { useProfileUpdate } from '../lib/use-profile-update';

/** Withdrawal takes one tap. A grant is recorded with its version, so its text is shown first. */
export function BankDataRow() {
  const { t } = useTranslation();
  const { title, summary, sections } = useLegalDocuments()['bank-data'];
  const { saveProfile, pendingUpdate } = useProfileUpdate();
  const user = useAppSelector(selectUser);
  const isOffline = useAppSelector(selectIsOffline);
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveConsent(bankDataConsent: boolean): Promise<void> {
    setIsConfirming(false);
    if (!(await saveProfile({ bankDataConsent }))) return;
    showSuccessToast(t(`settings.bankData.${bankDataConsent ? 'granted' : 'withdrawn'}`));
  }

  return (
    <>
      <SwitchRow
        icon={Handshake}
        title={t('settings.bankData.title')}
        subtitle={t('settings.bankData.description')}
        isOn={pendingUpdate?.bankDataConsent ?? user.bankDataConsent}
        isDisabled={isOffline}
        onChange={(isOn) => (isOn ? setIsConfirming(true) : saveConsent(false))}
      />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={summary}
          confirmLabel={t('settings.bankData.agree')}
          onConfirm={() => saveConsent(true)}
          onClose={() => setIsConfirming(false)}
        >
          <LegalSections sections={sections} />
        </ConfirmSheet>
      )}
    </>
  );
}
