import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectConnections } from '@/ledger/selectors/snapshot';
import { useServerAction } from '@/ledger/use-server-action';
import { useChooseActiveConnectionsMutation } from '@/shared/api/generated';
import { showSuccessToast } from '@/shared/components/toast';
import { goBack } from '@/shared/lib/navigation';

export function useConnectionChoice() {
  const { t } = useTranslation();
  const connections = useAppSelector(selectConnections);
  const [chooseConnections] = useChooseActiveConnectionsMutation();
  const action = useServerAction();
  // Only the user's own changes are state, so a sync that adds or removes a connection shows.
  const [changes, setChanges] = useState<Record<string, boolean>>({});
  const selectedIds = connections
    .filter(({ id, status }) => changes[id] ?? status !== 'disabled')
    .map(({ id }) => id);

  function setSelected(connectionId: string, isSelected: boolean): void {
    setChanges({ ...changes, [connectionId]: isSelected });
  }

  async function saveChoice(): Promise<void> {
    const connectionChoice = { connectionIds: selectedIds };
    if (!(await action.run(() => chooseConnections({ connectionChoice }).unwrap()))) return;
    showSuccessToast(t('premium.choice.saved'));
    goBack();
  }

  return { connections, selectedIds, setSelected, saveChoice, action };
}
