import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import type { TicketStatus } from '@/shared/api/generated';
import { Badge } from '@/shared/components/badge';

const BADGE_STYLES = {
  open: { tone: 'secondary', icon: Clock },
  answered: { tone: 'success', icon: Check },
} as const;

export function TicketStatusBadge({ status }: { status: TicketStatus }) {
  const { t } = useTranslation();
  return <Badge {...BADGE_STYLES[status]} label={t(`support.statuses.${status}`)} />;
}
