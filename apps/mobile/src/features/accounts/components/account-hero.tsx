import { clsx } from 'clsx';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { MIN_DATE } from '@/ledger/limits';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Account } from '@/ledger/types';
import { AmountCard } from '@/shared/components/amount-card';
import { Banner } from '@/shared/components/banner';
import { Touchable } from '@/shared/components/touchable';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { openRelink } from '../lib/account-navigation';
import { selectConnection } from '../lib/account-selectors';
import { getSyncSummary, getUnlinkedSummary } from '../lib/sync-summary';
import { useCurrentTime } from '../lib/use-current-time';
import { AccountActions } from './account-actions';
import { ConnectionBanner } from './connection-banner';

function RenameButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Touchable
      aria-label={t('accounts.detail.rename')}
      disabled={isOffline}
      onPress={onPress}
      className={clsx(
        '-my-3 -mr-3 h-11 w-11 items-center justify-center',
        isOffline && 'opacity-40',
      )}
    >
      <Pencil size={18} color="white" />
    </Touchable>
  );
}

interface AccountHeroProps {
  account: Account;
  onRename: () => void;
  onSetBalance: () => void;
}

export function AccountHero({ account, onRename, onSetBalance }: AccountHeroProps) {
  const { t } = useTranslation();
  const connection = useAppSelector((state) => selectConnection(state, account.connectionId));
  const now = useCurrentTime();
  // `balanceDate` is MIN_DATE until a statement or the user gives a balance.
  const isSumOfRows = account.balanceDate === MIN_DATE && account.balanceJpy !== 0;
  return (
    <View className="gap-4 border-b border-divider pb-4 pt-1">
      <AmountCard
        {...ACCOUNT_TYPE_STYLES[account.type]}
        name={account.name}
        amountJpy={account.balanceJpy}
        caption={connection ? getSyncSummary(connection, now) : getUnlinkedSummary(account.type)}
        button={<RenameButton onPress={onRename} />}
      />
      {connection && (
        <ConnectionBanner connection={connection} onRelink={() => openRelink(connection.id)} />
      )}
      {isSumOfRows && (
        <Banner
          tone="secondary"
          icon={Info}
          message={t(
            `accounts.detail.${account.type === 'card' ? 'unknownCardBalance' : 'unknownBalance'}`,
          )}
        />
      )}
      <AccountActions account={account} connection={connection} onSetBalance={onSetBalance} />
    </View>
  );
}
