import { router } from 'expo-router';

import { getAccountFullName } from '@/ledger/names';
import type { Account } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { formatYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

interface AccountListProps {
  accounts: Account[];
  /** Prefixes each linked account's name with its institution. */
  hasFullNames?: boolean;
}

export function AccountList({ accounts, hasFullNames }: AccountListProps) {
  return accounts.map((account, index) => (
    <ListRow
      key={account.id}
      title={hasFullNames ? getAccountFullName(account) : account.name}
      leading={<IconTile {...ACCOUNT_TYPE_STYLES[account.type]} size={38} />}
      trailing={<AppText variant="bodyStrong">{formatYen(account.balanceJpy)}</AppText>}
      hasChevron={false}
      isLast={index === accounts.length - 1}
      onPress={() => router.push(`/accounts/${account.id}`)}
    />
  ));
}
