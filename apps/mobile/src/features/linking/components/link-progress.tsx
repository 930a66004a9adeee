import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { InstitutionHero } from '@/features/accounts/components/institution-hero';
import { showAccountsTab } from '@/features/accounts/lib/account-navigation';
import type { ConnectionResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { Screen } from '@/shared/components/screen';
import { ListSkeleton } from '@/shared/components/skeleton';
import { playSuccessHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { FetchedRecords } from './fetched-records';

interface LinkProgressProps {
  title: string;
  connection: ConnectionResponse;
  status: 'syncing' | 'ok' | 'maintenance';
}

/** Replaces the previous list, which still holds the last search. */
function openNewInstitutionList(): void {
  showAccountsTab();
  router.push('/link');
}

export function LinkProgress({ title, connection, status }: LinkProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useEffect(() => {
    if (status === 'ok') playSuccessHaptic();
  }, [status]);
  const statusIcons = {
    syncing: <ActivityIndicator aria-hidden color={colors.primary} />,
    ok: <CircleCheck size={24} color={colors.success} />,
    maintenance: <Wrench size={22} color={colors.warning} />,
  };
  return (
    <Screen
      title={title}
      footer={
        <>
          <Button label={t('accounts.showAccounts')} onPress={showAccountsTab} />
          <Button
            variant="plain"
            label={t('linking.linkAnother')}
            onPress={openNewInstitutionList}
          />
        </>
      }
    >
      <InstitutionHero institutionId={connection.institutionId} name={connection.institutionName} />
      <View aria-live="polite" className="items-center gap-2 pb-6">
        <View className="flex-row items-center gap-2">
          {statusIcons[status]}
          <AppText role="heading" variant="amount" className="shrink">
            {t(`linking.progress.${status}.title`)}
          </AppText>
        </View>
        <AppText variant="label" tone="secondary" className="text-center">
          {t(`linking.progress.${status}.message`)}
        </AppText>
      </View>
      {status === 'ok' && <FetchedRecords connectionId={connection.id} />}
      {status === 'syncing' && (
        <Card className="!py-1">
          <ListSkeleton rowCount={2} />
        </Card>
      )}
    </Screen>
  );
}
