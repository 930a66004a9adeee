import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import type { TicketResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormTextField } from '@/shared/components/form-fields';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';

import { MessageBubble } from '../components/message-bubble';
import { TicketStatusBadge } from '../components/ticket-status-badge';
import { useFollowUpForm } from '../lib/use-ticket-forms';
import { useTickets } from '../lib/use-tickets';

function Conversation({ ticket, onRefresh }: { ticket: TicketResponse; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const form = useFollowUpForm(ticket.id);
  return (
    <Screen
      title={t('support.title')}
      refreshControl={useRefreshControl(onRefresh)}
      footer={<SubmitButton label={t('support.send')} action={form} onPress={form.submit} />}
    >
      <View className="items-start gap-2 border-b border-divider pb-4 pt-1">
        <TicketStatusBadge status={ticket.status} />
        <AppText role="heading" variant="section">
          {ticket.subject}
        </AppText>
      </View>
      <View className="grow gap-4 py-4">
        {ticket.messages.map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
      </View>
      <FormTextField multiline control={form.control} name="body" label={t('support.followUp')} />
      <DiscardGuard hasInput={form.isDirty} />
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
        <QueryFallback error={error} onRetry={refetch} rowCount={3} />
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
