import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupSwitcher } from '@/features/groups/components/group-switcher';
import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectActiveGroup, selectConnections } from '@/ledger/selectors/snapshot';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';

import { AccountOptions } from '../components/account-options';
import { AddAccountSheet } from '../components/add-account-sheet';
import { BalanceSummary } from '../components/balance-summary';
import { ConnectionLimitBanner } from '../components/connection-limit-banner';
import { ConnectionSection } from '../components/connection-section';
import { ManualAccountRow } from '../components/manual-account-row';
import { RelinkBanner } from '../components/relink-banner';
import { selectConnectionSections, selectManualAccounts } from '../lib/account-selectors';
import { useRefreshConnections } from '../lib/use-refresh-connections';

export function AccountsScreen() {
  const { t } = useTranslation();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const connections = useAppSelector(selectConnections);
  const sections = useAppSelector(selectConnectionSections);
  const manualAccounts = useAppSelector(selectManualAccounts);
  const hasOnlyWallet = useAppSelector(selectAccounts).length === 1 && connections.length === 0;
  const hasActiveGroup = useAppSelector(selectActiveGroup) !== null;
  const { refreshConnections, canRefresh } = useRefreshConnections(connections);
  const openAddSheet = () => setIsAddSheetOpen(true);

  const refreshButton = (
    <IconButton
      icon={RefreshCw}
      label={t('accounts.refreshAll')}
      size={22}
      isDisabled={!canRefresh}
      onPress={refreshConnections}
    />
  );
  return (
    <Screen
      title={hasActiveGroup ? <GroupSwitcher /> : t('accounts.title')}
      left={connections.length > 0 ? refreshButton : null}
      right={<IconButton icon={Plus} label={t('accounts.add')} onPress={openAddSheet} />}
      refreshControl={useRefreshControl(refreshConnections)}
    >
      <BalanceSummary />
      <RelinkBanner />
      <ConnectionLimitBanner />
      {sections.map((section) => (
        <ConnectionSection key={section.connection.id} {...section} />
      ))}
      {manualAccounts.map((account, index) => (
        <ManualAccountRow
          key={account.id}
          account={account}
          isLast={index === manualAccounts.length - 1}
        />
      ))}
      {hasOnlyWallet ? (
        <View className="mt-2 border-t border-divider pt-2">
          <SectionHeader title={t('accounts.addInstitution')} />
          <AccountOptions />
        </View>
      ) : (
        <View className="mt-3">
          <Button
            variant="secondary"
            icon={Plus}
            label={t('accounts.addInstitution')}
            onPress={openAddSheet}
          />
        </View>
      )}
      {isAddSheetOpen && <AddAccountSheet onClose={() => setIsAddSheetOpen(false)} />}
    </Screen>
  );
}
