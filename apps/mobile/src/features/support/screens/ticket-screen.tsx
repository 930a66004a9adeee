import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';

import { Conversation } from '../components/conversation';
import { MessageComposer } from '../components/message-composer';
import { useTickets } from '../lib/use-tickets';

export function TicketScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tickets, isFetching, error, refetch } = useTickets();
  const ticket = tickets?.find((candidate) => candidate.id === id);
  if (ticket) {
    return (
      <Screen
        title={t('support.title')}
        isScrollable={false}
        footer={<MessageComposer ticketId={id} />}
      >
        <Conversation ticket={ticket} onRefresh={refetch} />
      </Screen>
    );
  }
  // The cached list can lack a ticket that was created on another phone.
  if (tickets && !isFetching) return <Redirect href="/support" />;
  return (
    <Screen title={t('support.title')}>
      <QueryFallback error={error} onRetry={refetch} rowCount={3} />
    </Screen>
  );
}
