import { type Href, router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { Sheet } from '@/shared/components/sheet';

import { AccountOptionRow } from './account-option-row';

export function AddAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { canCopyLinks } = useAppSelector(selectSnapshot).capabilities;
  const isOffline = useAppSelector(selectIsOffline);
  const openScreen = (path: Href) => {
    onClose();
    router.push(path);
  };
  return (
    <Sheet title={t('accounts.add')} onClose={onClose}>
      {isOffline && <Banner tone="secondary" icon={CloudOff} message={t('errors.offline')} />}
      <AccountOptionRow option="link" onPress={() => openScreen('/link')} />
      {canCopyLinks && <AccountOptionRow option="copy" onPress={() => openScreen('/copy-links')} />}
      <AccountOptionRow option="import" onPress={() => openScreen('/imports/new')} />
      <AccountOptionRow option="manual" onPress={() => openScreen('/accounts/new')} isLast />
    </Sheet>
  );
}
