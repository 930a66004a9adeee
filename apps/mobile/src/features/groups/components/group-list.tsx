import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { updatePreferences } from '@/ledger/preferences/preferences-slice';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectActiveGroup } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import type { GroupResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';

import { listGroupAccounts } from '../lib/group-accounts';
import { DeleteGroupSheet } from './delete-group-sheet';
import { GroupCard } from './group-card';

export function GroupList({ groups }: { groups: GroupResponse[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const activeGroup = useAppSelector(selectActiveGroup);
  const [groupToDelete, setGroupToDelete] = useState<GroupResponse | null>(null);
  const selectGroup = (groupId: string | null) => dispatch(updatePreferences({ groupId }));

  const renderLockedGroup = (group: GroupResponse) => (
    <GroupCard
      key={group.id}
      name={group.name}
      subtitle={t('groups.locked')}
      accounts={listGroupAccounts(accounts, group.id)}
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
    <GroupCard
      key={id}
      name={name}
      accounts={listGroupAccounts(accounts, id)}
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
    <View className="gap-3 pt-1">
      <GroupCard
        name={t('groups.allAccounts')}
        accounts={accounts}
        icon={WalletCards}
        isSelected={activeGroup === null}
        onSelect={() => selectGroup(null)}
      />
      {groups.map((group) => (group.isLocked ? renderLockedGroup(group) : renderGroup(group)))}
      <AppText variant="meta" tone="secondary" className="text-center">
        {t('groups.scope')}
      </AppText>
      {groupToDelete && (
        <DeleteGroupSheet group={groupToDelete} onClose={() => setGroupToDelete(null)} />
      )}
    </View>
  );
}
