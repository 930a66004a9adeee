import { router } from 'expo-router';
import { View } from 'react-native';

import type { TicketResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { ListRow } from '@/shared/components/list-row';
import { formatTimestamp } from '@/shared/i18n/date-format';

import { TicketStatusBadge } from './ticket-status-badge';

export function TicketRow({ ticket, isLast }: { ticket: TicketResponse; isLast: boolean }) {
  const lastMessage = ticket.messages.at(-1);
  return (
    <ListRow
      title={ticket.subject}
      subtitle={
        <>
          <AppText variant="label" tone="secondary" numberOfLines={1}>
            {lastMessage?.body}
          </AppText>
          <View className="mt-1.5 flex-row flex-wrap items-center gap-2">
            <TicketStatusBadge status={ticket.status} />
            <AppText variant="meta" tone="secondary">
              {formatTimestamp(lastMessage?.createdAt ?? ticket.createdAt)}
            </AppText>
          </View>
        </>
      }
      onPress={() => router.push(`/support/${ticket.id}`)}
      isLast={isLast}
    />
  );
}
