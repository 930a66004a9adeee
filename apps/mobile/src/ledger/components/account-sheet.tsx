import { IconTile } from '@/shared/components/icon-tile';
import { type Option, OptionSheet } from '@/shared/components/option-sheet';
import { formatYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { useAppSelector } from '../hooks';
import { getAccountFullName } from '../names';
import { selectAccounts } from '../selectors/accounts';
import type { Account } from '../types';

export function toAccountOption(account: Account): Option<string> {
  return {
    value: account.id,
    label: getAccountFullName(account),
    description: formatYen(account.balanceJpy),
    leading: <IconTile {...ACCOUNT_TYPE_STYLES[account.type]} size={38} />,
  };
}

interface AccountSheetProps {
  title: string;
  accountId: string | null;
  /** An account that cannot be chosen, such as the other side of a transfer. */
  excludedAccountId?: string | null;
  onSelect: (accountId: string) => void;
  onClose: () => void;
}

export function AccountSheet({ accountId, excludedAccountId, ...props }: AccountSheetProps) {
  const accounts = useAppSelector(selectAccounts).filter(({ id }) => id !== excludedAccountId);
  return (
    <OptionSheet
      {...props}
      options={accounts.map(toAccountOption)}
      value={accountId ?? undefined}
    />
  );
}
