import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { MIN_DATE } from '@/ledger/limits';
import type { Account } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { Chip } from '@/shared/components/chip';
import { HeroAmount } from '@/shared/components/hero-amount';
import { IconTile } from '@/shared/components/icon-tile';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { selectConnection } from '../lib/account-selectors';
import { getSyncSummary } from '../lib/sync-summary';
import { useCurrentTime } from '../lib/use-current-time';
import { ConnectionStatusBadge } from './connection-status-badge';

interface AccountHeroProps {
  account: Account;
  onRename: () => void;
  onSetBalance: () => void;
}

export function AccountHero({ account, onRename, onSetBalance }: AccountHeroProps) {
  const { t } = useTranslation();
  const connection = useAppSelector((state) => selectConnection(state, account.connectionId));
  const now = useCurrentTime();
  const openImport = () =>
    router.push({ pathname: '/imports/new', params: { accountId: account.id } });
  return (
    <View className="items-center gap-1 border-b border-divider pb-3 pt-2">
      <IconTile {...ACCOUNT_TYPE_STYLES[account.type]} size={56} />
      <AppText variant="bodyStrong" className="mt-1 text-center">
        {account.institutionName ?? t(`accounts.types.${account.type}`)}
      </AppText>
      <HeroAmount amountJpy={account.balanceJpy} />
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        {connection && <ConnectionStatusBadge status={connection.status} />}
        <AppText variant="meta" tone="secondary">
          {connection ? getSyncSummary(connection, now) : t('accounts.manual')}
        </AppText>
      </View>
      {account.balanceDate === MIN_DATE && account.balanceJpy !== 0 && (
        <AppText variant="meta" tone="secondary" className="text-center">
          {t('accounts.detail.unknownBalance')}
        </AppText>
      )}
      <View className="mt-2 flex-row flex-wrap justify-center gap-x-2">
        {connection ? (
          <Chip
            icon={Link}
            label={t('accounts.detail.manageConnection')}
            onPress={() => router.push(`/connections/${connection.id}`)}
          />
        ) : (
          <Chip icon={Scale} label={t('accounts.detail.setBalance')} onPress={onSetBalance} />
        )}
        <Chip icon={Pencil} label={t('accounts.detail.rename')} onPress={onRename} />
        {account.type !== 'cash' && (
          <Chip icon={FileUp} label={t('accounts.detail.import')} onPress={openImport} />
        )}
      </View>
    </View>
  );
}
