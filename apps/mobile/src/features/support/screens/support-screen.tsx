import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppSelector } from '@/ledger/hooks';
import { selectIsPremium } from '@/ledger/selectors/snapshot';
import { Badge } from '@/shared/components/badge';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { ListSkeleton } from '@/shared/components/skeleton';
import { TextButton } from '@/shared/components/text-button';

import { FaqList } from '../components/faq-list';
import { TicketRow } from '../components/ticket-row';
import { useTickets } from '../lib/use-tickets';

const POPULAR_FAQ_KEYS = [
  'faq.sections.accounts.entries.loginError',
  'faq.sections.ledger.entries.cardPayment',
  'faq.sections.ledger.entries.category',
  'faq.sections.privacy.entries.newPhone',
] as const;

export function SupportScreen() {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const { tickets, error, refetch } = useTickets();

  function renderTickets() {
    if (error) {
      const action = { label: t('support.reload'), onPress: refetch };
      return <Banner tone="warning" message={t('common.loadFailed')} action={action} />;
    }
    if (!tickets) return <ListSkeleton rowCount={1} />;
    if (tickets.length === 0) {
      return <Banner tone="secondary" icon={MessageCircle} message={t('support.empty')} />;
    }
    return tickets.map((ticket, index) => (
      <TicketRow key={ticket.id} ticket={ticket} isLast={index === tickets.length - 1} />
    ));
  }

  return (
    <Screen
      title={t('support.title')}
      refreshControl={useRefreshControl(refetch)}
      footer={<Button label={t('support.newTicket')} onPress={() => router.push('/support/new')} />}
    >
      <SectionHeader
        title={t('support.history')}
        right={isPremium && <Badge tone="primary" icon={Crown} label={t('support.priority')} />}
      />
      {renderTickets()}
      <SectionHeader
        title={t('faq.title')}
        right={<TextButton label={t('common.seeAll')} onPress={() => router.push('/faq')} />}
      />
      <FaqList entries={POPULAR_FAQ_KEYS.map((key) => t(key, { returnObjects: true }))} />
    </Screen>
  );
}
