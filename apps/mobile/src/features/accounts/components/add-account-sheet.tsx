import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { Sheet } from '@/shared/components/sheet';

import { AccountOptions } from './account-options';

export function AddAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Sheet title={t('accounts.add')} onClose={onClose}>
      {isOffline && (
        <Banner tone="secondary" icon={CloudOff} message={t('accounts.needsConnection')} />
      )}
      <AccountOptions onNavigate={onClose} />
    </Sheet>
  );
}
