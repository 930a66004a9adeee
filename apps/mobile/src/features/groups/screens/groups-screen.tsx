import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { FREE_GROUP_LIMIT } from '@/features/premium/lib/plan-limits';
import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectIsPremium, selectSnapshot } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

import { GroupList } from '../components/group-list';

export function GroupsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { groups } = useAppSelector(selectSnapshot);
  const isPremium = useAppSelector(selectIsPremium);
  const startNewGroup = () => {
    if (!isPremium && groups.length >= FREE_GROUP_LIMIT) {
      dispatch(premiumPromptOpened('groups'));
    } else {
      router.push('/groups/new');
    }
  };
  return (
    <Screen
      title={t('groups.title')}
      footer={
        groups.length > 0 && (
          <Button variant="secondary" icon={Plus} label={t('groups.add')} onPress={startNewGroup} />
        )
      }
      refreshControl={useRefreshControl()}
    >
      {groups.length > 0 ? (
        <GroupList groups={groups} />
      ) : (
        <EmptyState
          icon={Layers}
          title={t('groups.emptyTitle')}
          message={t('groups.emptyMessage')}
          action={{ label: t('groups.create'), onPress: startNewGroup }}
        />
      )}
    </Screen>
  );
}
