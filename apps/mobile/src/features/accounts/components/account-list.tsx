import { router } from 'expo-router';

import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { AppText } from '@/shared/components/app-text';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { formatYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { listConnectionAccounts } from '../lib/account-selectors';

/** The accounts of one connection with their balances, whatever the active group. */
export function AccountList({ connectionId }: { connectionId: string }) {
  const accounts = listConnectionAccounts(useAppSelector(selectAccounts), connectionId);
  return accounts.map((account, index) => (
    <ListRow
      key={account.id}
      title={account.name}
      leading={<IconTile {...ACCOUNT_TYPE_STYLES[account.type]} size={38} />}
      trailing={<AppText variant="bodyStrong">{formatYen(account.balanceJpy)}</AppText>}
      isLast={index === accounts.length - 1}
      onPress={() => router.push(`/accounts/${account.id}`)}
    />
  ));
}
