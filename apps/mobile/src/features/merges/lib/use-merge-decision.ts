import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/ledger/use-server-action';
import { useAcceptMergeMutation, useDismissMergeMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';

import type { MergePair } from './merge-pair';

export function useMergeDecision({ statementRow, entry }: MergePair, viewedRowId: string) {
  const { t } = useTranslation();
  const [sendAcceptance] = useAcceptMergeMutation();
  const [sendDismissal] = useDismissMergeMutation();
  const acceptAction = useServerAction({ showsErrorToast: true });
  const dismissAction = useServerAction({ showsErrorToast: true });
  const mergeDecision = { transactionId: statementRow.id, entryId: entry.id };

  async function sendMerge(): Promise<void> {
    await sendAcceptance({ mergeDecision }).unwrap();
    // The following sync deletes the entry, so its screen must show the remaining row by then.
    if (viewedRowId === entry.id) router.setParams({ id: statementRow.id });
  }

  async function acceptMerge(): Promise<void> {
    if (await acceptAction.run(sendMerge)) showSuccessToast(t('merges.merged'));
  }

  async function dismissMerge(): Promise<void> {
    if (await dismissAction.run(() => sendDismissal({ mergeDecision }).unwrap())) {
      showSuccessToast(t('merges.dismissed'));
    }
  }

  return {
    acceptMerge,
    dismissMerge,
    isAccepting: acceptAction.isPending,
    isDismissing: dismissAction.isPending,
  };
}
