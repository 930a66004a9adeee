import { useRef, useState } from 'react';

import { useAppDispatch, useAppSelector, useAppStore } from '@/ledger/hooks';
import { editTransaction } from '@/ledger/outbox/outbox-actions';
import { selectIsOffline } from '@/ledger/status-slice';
import { showErrorToast } from '@/shared/components/toast';
import { playSelectionHaptic } from '@/shared/lib/haptics';

import { type Choice, listEdits, type PayeeGroup, selectPayeeGroups } from './payee-groups';

/** Steps through the groups that exist on mount, so that an earlier choice can be corrected. */
export function usePayeeQueue() {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [groups] = useState(() => selectPayeeGroups(store.getState()));
  const [index, setIndex] = useState(0);
  const [choices, setChoices] = useState<ReadonlyMap<PayeeGroup, Choice>>(new Map());
  const isSaving = useRef(false);
  const group = groups.at(index);

  async function saveChoice(choice: Choice): Promise<void> {
    if (!group || isSaving.current) return;
    isSaving.current = true;
    try {
      const edits = listEdits(group, choice, { previousChoice: choices.get(group), isOffline });
      for (const [transactionId, changes] of edits) {
        await dispatch(editTransaction(transactionId, changes));
      }
      playSelectionHaptic();
      setChoices(new Map(choices).set(group, choice));
      setIndex(index + 1);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isSaving.current = false;
    }
  }

  return {
    group,
    index,
    groupCount: groups.length,
    choice: group && choices.get(group),
    categorizedRowCount: [...choices.keys()].reduce((count, { rows }) => count + rows.length, 0),
    saveChoice,
    showPrevious: () => setIndex(index - 1),
    showNext: () => setIndex(index + 1),
  };
}

export type PayeeQueueState = ReturnType<typeof usePayeeQueue>;
