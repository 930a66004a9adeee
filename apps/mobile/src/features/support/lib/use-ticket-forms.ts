import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useServerAction } from '@/ledger/use-server-action';
import { useCreateTicketMessageMutation, useCreateTicketMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { i18n } from '@/shared/i18n/i18n';
import { goBack } from '@/shared/lib/navigation';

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

/** Sends a message and reloads the tickets, so that it is listed when `sendMessage` resolves. */
function useMessageAction() {
  const { t } = useTranslation();
  const { refetch } = useTickets();
  const action = useServerAction();
  async function sendMessage(sendRequest: () => Promise<unknown>): Promise<boolean> {
    const isSent = (await action.run(() => sendRequest().then(refetch))) !== null;
    if (isSent) showSuccessToast(t('support.sent'));
    return isSent;
  }
  return { action, sendMessage };
}

export function useNewTicketForm() {
  const [createTicket] = useCreateTicketMutation();
  const { action, sendMessage } = useMessageAction();
  const isSaved = useRef(false);
  const schema = z.object({ subject: createTextSchema('subject'), body: createTextSchema('body') });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { subject: '', body: '' } });

  async function sendTicket(ticketCreate: z.infer<typeof schema>): Promise<void> {
    isSaved.current = await sendMessage(() => createTicket({ ticketCreate }).unwrap());
    if (isSaved.current) goBack();
  }

  return {
    form,
    action,
    submitForm: () => form.handleSubmit(sendTicket)(),
    isSaved: () => isSaved.current,
  };
}

export function useFollowUpForm(ticketId: string) {
  const [createMessage] = useCreateTicketMessageMutation();
  const { action, sendMessage } = useMessageAction();
  const schema = z.object({ body: createTextSchema('body') });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { body: '' } });

  async function sendFollowUp(ticketMessageCreate: z.infer<typeof schema>): Promise<void> {
    const sendRequest = () => createMessage({ ticketId, ticketMessageCreate }).unwrap();
    if (await sendMessage(sendRequest)) form.reset();
  }

  return { form, action, submitForm: () => form.handleSubmit(sendFollowUp)() };
}
