import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { updatePreferences } from '@/ledger/preferences/preferences-slice';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectActiveGroup } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import type { GroupResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { playSelectionHaptic } from '@/shared/lib/haptics';

import { describeAccounts, listGroupAccounts } from '../lib/group-accounts';
import { DeleteGroupSheet } from './delete-group-sheet';
import { GroupRow } from './group-row';

export function GroupList({ groups }: { groups: GroupResponse[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const activeGroup = useAppSelector(selectActiveGroup);
  const [groupToDelete, setGroupToDelete] = useState<GroupResponse | null>(null);
  const selectGroup = (groupId: string | null) => {
    playSelectionHaptic();
    void dispatch(updatePreferences({ groupId }));
  };

  const renderLockedGroup = (group: GroupResponse) => (
    <GroupRow
      key={group.id}
      name={group.name}
      description={t('groups.locked')}
      icon={Lock}
      isSelected={false}
      onSelect={() => dispatch(premiumPromptOpened('groups'))}
      action={
        <IconButton
          icon={Trash}
          size={20}
          color="secondary"
          label={t('groups.deleteLabel', { name: group.name })}
          onPress={() => setGroupToDelete(group)}
        />
      }
    />
  );
  const renderGroup = ({ id, name }: GroupResponse) => (
    <GroupRow
      key={id}
      name={name}
      description={describeAccounts(listGroupAccounts(accounts, id))}
      icon={Layers}
      isSelected={id === activeGroup?.id}
      onSelect={() => selectGroup(id)}
      action={
        <IconButton
          icon={Pencil}
          size={20}
          color="secondary"
          label={t('groups.editLabel', { name })}
          onPress={() => router.push(`/groups/${id}`)}
        />
      }
    />
  );

  return (
    <>
      <GroupRow
        name={t('groups.allAccounts')}
        description={describeAccounts(accounts)}
        icon={WalletCards}
        isSelected={activeGroup === null}
        onSelect={() => selectGroup(null)}
      />
      {groups.map((group) => (group.isLocked ? renderLockedGroup(group) : renderGroup(group)))}
      <AppText variant="meta" tone="secondary" className="mt-3">
        {t('groups.scope')}
      </AppText>
      {groupToDelete && (
        <DeleteGroupSheet group={groupToDelete} onClose={() => setGroupToDelete(null)} />
      )}
    </>
  );
}
