import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import type { TicketResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { SCREEN_PADDING } from '@/shared/components/screen';

import { MessageBubble } from './message-bubble';
import { TicketStatusBadge } from './ticket-status-badge';

interface ConversationProps {
  ticket: TicketResponse;
  onRefresh: () => unknown;
}

/** A ticket's messages, scrolled to the newest one and lifted by the keyboard. */
export function Conversation({ ticket, onRefresh }: ConversationProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<Animated.ScrollView>(null);
  return (
    <KeyboardChatScrollView
      ref={scrollView}
      offset={insets.bottom}
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      refreshControl={useRefreshControl(onRefresh)}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: 12, gap: 16 }}
    >
      <View className="items-start gap-2 border-b border-divider pb-4 pt-1">
        <TicketStatusBadge status={ticket.status} />
        <AppText role="heading" variant="section">
          {ticket.subject}
        </AppText>
      </View>
      {ticket.messages.map((message) => (
        <MessageBubble key={message.id} message={message} />
      ))}
      {ticket.status === 'open' && (
        <AppText variant="meta" tone="secondary" className="text-center">
          {t('support.waiting')}
        </AppText>
      )}
    </KeyboardChatScrollView>
  );
}
