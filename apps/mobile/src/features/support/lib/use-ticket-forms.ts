import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useServerForm } from '@/ledger/use-server-form';
import { useCreateTicketMessageMutation, useCreateTicketMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';
import { playSuccessHaptic } from '@/shared/lib/haptics';

import { useTickets } from './use-tickets';

const MAX_LENGTHS = { subject: 80, body: 4_000 };

function createTextSchema(field: keyof typeof MAX_LENGTHS) {
  const max = MAX_LENGTHS[field];
  return z
    .string()
    .trim()
    .min(1, i18n.t(`support.required.${field}`))
    .max(max, i18n.t('support.tooLong', { max }));
}

export function useNewTicketForm() {
  const [createTicket] = useCreateTicketMutation();
  const { refetch } = useTickets();
  return useServerForm({
    schema: z.object({ subject: createTextSchema('subject'), body: createTextSchema('body') }),
    defaultValues: { subject: '', body: '' },
    send: async (ticketCreate) => {
      const ticket = await createTicket({ ticketCreate }).unwrap();
      await refetch();
      return ticket;
    },
    onSuccess: (_values, ticket) => {
      showSuccessToast(i18n.t('support.sent'));
      router.replace(`/support/${ticket.id}`);
    },
  });
}

export function useFollowUpForm(ticketId: string) {
  const [createMessage] = useCreateTicketMessageMutation();
  const { refetch } = useTickets();
  const form = useServerForm({
    schema: z.object({ body: createTextSchema('body') }),
    defaultValues: { body: '' },
    send: (ticketMessageCreate) =>
      createMessage({ ticketId, ticketMessageCreate }).unwrap().then(refetch),
    onSuccess: () => {
      playSuccessHaptic();
      Keyboard.dismiss();
      form.reset();
    },
  });
  return form;
}
