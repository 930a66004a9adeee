import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupSwitcher } from '@/features/groups/components/group-switcher';
import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectActiveGroup } from '@/ledger/selectors/snapshot';
import { refetchActiveQueries } from '@/shared/api/base-api';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';

/** The Analysis tab's header and group filter, on either plan. */
export function AnalysisFrame({ title, children }: { title?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasGroup = useAppSelector(selectActiveGroup) !== null;
  return (
    <Screen
      title={title ?? t('analysis.title')}
      left={null}
      right={
        <View className="pr-2.5">
          <TextButton label={t('budgets.title')} onPress={() => router.push('/budget')} />
        </View>
      }
      refreshControl={useRefreshControl(() => dispatch(refetchActiveQueries()))}
    >
      {hasGroup && (
        <View className="mb-1 items-center">
          <GroupSwitcher />
        </View>
      )}
      {children}
    </Screen>
  );
}
