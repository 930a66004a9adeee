import { useTranslation } from 'react-i18next';

import type { ConnectionResponse } from '@/shared/api/generated';
import { Banner } from '@/shared/components/banner';

import { STATUS_STYLES } from './connection-status-badge';

interface ConnectionBannerProps {
  connection: ConnectionResponse;
  onRelink?: () => void;
  className?: string;
}

/** Explains why `connection` does not sync. Renders nothing while it does. */
export function ConnectionBanner({ connection, onRelink, className }: ConnectionBannerProps) {
  const { t } = useTranslation();
  const { status } = connection;
  if (status === 'ok' || status === 'syncing') return null;
  const canRelink = status === 'login_error' && onRelink;
  return (
    <Banner
      tone={STATUS_STYLES[status].tone}
      message={t(`accounts.connection.notes.${status}`)}
      action={canRelink ? { label: t('accounts.relink'), onPress: onRelink } : undefined}
      className={className}
    />
  );
}
