import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

import { showAccountsTab } from '../lib/account-navigation';

/** For an account or a connection that was removed, possibly on another phone. */
export function MissingRecordScreen({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('accounts.title')}>
      <EmptyState
        icon={Unlink}
        title={message}
        action={{ label: t('accounts.showAccounts'), onPress: showAccountsTab }}
      />
    </Screen>
  );
}
