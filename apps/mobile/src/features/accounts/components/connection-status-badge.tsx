import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import type { ConnectionStatus } from '@/shared/api/generated';
import { Badge, type StatusTone } from '@/shared/components/badge';

export const STATUS_STYLES: Record<ConnectionStatus, { tone: StatusTone; icon?: LucideIcon }> = {
  ok: { tone: 'success', icon: Check },
  syncing: { tone: 'primary', icon: RefreshCw },
  login_error: { tone: 'danger' },
  maintenance: { tone: 'warning' },
  disabled: { tone: 'secondary', icon: Pause },
};

export function ConnectionStatusBadge({ status }: { status: ConnectionStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`accounts.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
