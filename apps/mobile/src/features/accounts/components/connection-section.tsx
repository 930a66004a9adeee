import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { Account } from '@/ledger/types';
import type { ConnectionResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { formatYen } from '@/shared/lib/money';

import { getSyncSummary } from '../lib/sync-summary';
import { useCurrentTime } from '../lib/use-current-time';
import { ConnectionStatusBadge } from './connection-status-badge';
import { InstitutionStatusRow } from './institution-status-row';

interface ConnectionSectionProps {
  connection: ConnectionResponse;
  accounts: Account[];
}

export function ConnectionSection({ connection, accounts }: ConnectionSectionProps) {
  const { institutionId, institutionName } = connection;
  const now = useCurrentTime();
  return (
    <View className="border-b border-divider">
      <InstitutionStatusRow
        institutionId={institutionId}
        name={institutionName}
        summary={getSyncSummary(connection, now)}
        badge={<ConnectionStatusBadge status={connection.status} />}
        onPress={() => router.push(`/connections/${connection.id}`)}
      />
      {accounts.map((account, index) => (
        <Touchable
          key={account.id}
          onPress={() => router.push(`/accounts/${account.id}`)}
          className={clsx('min-h-11 flex-row items-center gap-3 pl-[52px]', index === 0 && '-mt-2')}
        >
          <AppText tone="secondary" numberOfLines={1} className="flex-1">
            {account.name}
          </AppText>
          <AppText variant="bodyStrong">{formatYen(account.balanceJpy)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}
