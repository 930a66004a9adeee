import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectConnections } from '@/ledger/selectors/snapshot';
import { Banner } from '@/shared/components/banner';

import { openRelink } from '../lib/account-navigation';

export function RelinkBanner() {
  const { t } = useTranslation();
  const [connection, ...otherConnections] = useAppSelector(selectConnections).filter(
    ({ status }) => status === 'login_error',
  );
  if (!connection) return null;
  const name = connection.institutionName;
  const message =
    otherConnections.length === 0
      ? t('accounts.loginFailed', { name })
      : t('accounts.loginFailedSeveral', { name, count: otherConnections.length });
  return (
    <Banner
      tone="danger"
      message={message}
      action={{ label: t('accounts.relink'), onPress: () => openRelink(connection.id) }}
      className="mt-3"
    />
  );
}
