import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppSelector } from '@/ledger/hooks';
import { selectIsPremium } from '@/ledger/selectors/snapshot';
import { Badge } from '@/shared/components/badge';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { ListRow } from '@/shared/components/list-row';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { formatDate } from '@/shared/i18n/date-format';

import { TicketStatusBadge } from '../components/ticket-status-badge';
import { useTickets } from '../lib/use-tickets';

export function SupportScreen() {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const { tickets, error, refetch } = useTickets();

  function renderTickets() {
    if (!tickets) return <QueryFallback error={error} onRetry={refetch} rowCount={3} />;
    if (tickets.length === 0) {
      return (
        <EmptyState
          icon={MessageCircle}
          title={t('support.emptyTitle')}
          message={t('support.emptyMessage')}
        />
      );
    }
    return tickets.map(({ id, subject, status, createdAt }, index) => (
      <ListRow
        key={id}
        title={subject}
        subtitle={formatDate(createdAt, 'date')}
        trailing={<TicketStatusBadge status={status} />}
        onPress={() => router.push(`/support/${id}`)}
        isLast={index === tickets.length - 1}
      />
    ));
  }

  return (
    <Screen
      title={t('support.title')}
      refreshControl={useRefreshControl(refetch)}
      footer={<Button label={t('support.newTicket')} onPress={() => router.push('/support/new')} />}
    >
      <ListRow
        icon={CircleQuestionMark}
        title={t('faq.title')}
        subtitle={t('support.faqHint')}
        onPress={() => router.push('/faq')}
      />
      <SectionHeader
        title={t('support.history')}
        right={isPremium && <Badge tone="primary" icon={Crown} label={t('support.priority')} />}
      />
      {renderTickets()}
    </Screen>
  );
}
