import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import type { ConnectionResponse } from '@/shared/api/generated';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { FieldRow } from '@/shared/components/field-row';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { formatTimestamp } from '@/shared/i18n/date-format';

import { AccountList } from '../components/account-list';
import { ConnectionBanner } from '../components/connection-banner';
import { ConnectionStatusBadge } from '../components/connection-status-badge';
import { InstitutionHero } from '../components/institution-hero';
import { MissingRecordScreen } from '../components/missing-record-screen';
import { UnlinkSheet } from '../components/unlink-sheet';
import { openRelink } from '../lib/account-navigation';
import { selectConnection, selectConnectionAccounts } from '../lib/account-selectors';
import { useRefreshConnections } from '../lib/use-refresh-connections';

/** The action that starts or resumes syncing, depending on `connection.status`. */
function MainAction({ connection }: { connection: ConnectionResponse }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { refreshConnections, isPending } = useRefreshConnections([connection]);
  switch (connection.status) {
    case 'login_error':
      return (
        <Button
          label={t('accounts.connection.relink')}
          isDisabled={isOffline}
          onPress={() => openRelink(connection.id)}
        />
      );
    case 'disabled':
      return (
        <Button
          label={t('accounts.connection.chooseActive')}
          onPress={() => router.push('/premium/connections')}
        />
      );
    default:
      return (
        <Button
          icon={RefreshCw}
          label={t('accounts.connection.refresh')}
          isDisabled={isOffline}
          isLoading={isPending || connection.status === 'syncing'}
          onPress={refreshConnections}
        />
      );
  }
}

export function ConnectionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const connection = useAppSelector((state) => selectConnection(state, id));
  const isOffline = useAppSelector(selectIsOffline);
  const accounts = useAppSelector((state) => selectConnectionAccounts(state, id));
  const [isUnlinkSheetOpen, setIsUnlinkSheetOpen] = useState(false);
  if (!connection) return <MissingRecordScreen message={t('accounts.connection.missing')} />;

  const { status, lastSyncAt, nextSyncAt } = connection;
  return (
    <Screen
      title={t('accounts.detail.manageConnection')}
      footer={<MainAction connection={connection} />}
    >
      <InstitutionHero institutionId={connection.institutionId} name={connection.institutionName}>
        <ConnectionStatusBadge status={status} />
      </InstitutionHero>
      <ConnectionBanner connection={connection} className="mb-3" />
      {accounts.length > 0 && (
        <Card className="mb-1 !py-1">
          <AccountList accounts={accounts} />
        </Card>
      )}
      <SectionHeader title={t('accounts.connection.automaticSync')} />
      <FieldRow
        label={t('accounts.connection.lastSync')}
        value={lastSyncAt ? formatTimestamp(lastSyncAt) : ''}
        placeholder={t('accounts.neverUpdated')}
      />
      <FieldRow
        label={t('accounts.connection.nextSync')}
        value={nextSyncAt && status !== 'syncing' ? formatTimestamp(nextSyncAt) : ''}
        placeholder={t(status === 'syncing' ? 'accounts.fetching' : 'accounts.statuses.disabled')}
      />
      {status !== 'login_error' && status !== 'disabled' && (
        <ListRow
          icon={KeyRound}
          title={t('accounts.connection.changeLogin')}
          isDisabled={isOffline}
          onPress={() => openRelink(id)}
        />
      )}
      <ListRow
        isLast
        isDestructive
        icon={Unlink}
        title={t('accounts.unlink.action')}
        hasChevron={false}
        isDisabled={isOffline}
        onPress={() => setIsUnlinkSheetOpen(true)}
      />
      {isUnlinkSheetOpen && (
        <UnlinkSheet connection={connection} onClose={() => setIsUnlinkSheetOpen(false)} />
      )}
    </Screen>
  );
}
