import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import type { TicketResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { ErrorState } from '@/shared/components/empty-state';
import { FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ListSkeleton } from '@/shared/components/skeleton';

import { MessageBubble } from '../components/message-bubble';
import { SendActions } from '../components/send-actions';
import { TicketStatusBadge } from '../components/ticket-status-badge';
import { useFollowUpForm } from '../lib/use-ticket-forms';
import { useTickets } from '../lib/use-tickets';

function Conversation({ ticket, onRefresh }: { ticket: TicketResponse; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const { form, action, submitForm } = useFollowUpForm(ticket.id);
  return (
    <Screen
      title={t('support.title')}
      refreshControl={useRefreshControl(onRefresh)}
      footer={<SendActions {...action} onSend={submitForm} />}
    >
      <View className="flex-row items-center gap-3 border-b border-divider pb-4">
        <AppText role="heading" variant="section" className="flex-1">
          {ticket.subject}
        </AppText>
        <TicketStatusBadge status={ticket.status} />
      </View>
      <View className="grow gap-4 py-4">
        {ticket.messages.map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
      </View>
      <FormTextField multiline control={form.control} name="body" label={t('support.followUp')} />
      <DiscardGuard hasInput={form.formState.isDirty} />
    </Screen>
  );
}

export function TicketScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { tickets, error, refetch } = useTickets();
  if (!tickets) {
    return (
      <Screen title={t('support.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={3} />}
      </Screen>
    );
  }
  const ticket = tickets.find((candidate) => candidate.id === id);
  return ticket ? (
    <Conversation ticket={ticket} onRefresh={refetch} />
  ) : (
    <Redirect href="/support" />
  );
}
