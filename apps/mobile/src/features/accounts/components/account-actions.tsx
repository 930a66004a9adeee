import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Account } from '@/ledger/types';
import type { ConnectionResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

import { useRefreshConnections } from '../lib/use-refresh-connections';

interface ActionButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function ActionButton({ icon: Icon, label, isDisabled, onPress }: ActionButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('w-1/3 items-center gap-1.5', isDisabled && 'opacity-40')}
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-primaryTint">
        <Icon size={20} color={colors.primary} />
      </View>
      <AppText variant="metaStrong" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

function ConnectionButtons({ connection }: { connection: ConnectionResponse }) {
  const { t } = useTranslation();
  const { refreshConnections, canRefresh } = useRefreshConnections([connection]);
  return (
    <>
      <ActionButton
        icon={RefreshCw}
        label={t('accounts.detail.refresh')}
        isDisabled={!canRefresh}
        onPress={refreshConnections}
      />
      <ActionButton
        icon={Link}
        label={t('accounts.detail.manageConnection')}
        onPress={() => router.push(`/connections/${connection.id}`)}
      />
    </>
  );
}

interface AccountActionsProps {
  account: Account;
  connection: ConnectionResponse | undefined;
  onSetBalance: () => void;
}

export function AccountActions({ account, connection, onSetBalance }: AccountActionsProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const params = { accountId: account.id };
  return (
    <View className="flex-row justify-center">
      {connection ? (
        <ConnectionButtons connection={connection} />
      ) : (
        <>
          <ActionButton
            icon={Plus}
            label={t('accounts.detail.addEntry')}
            onPress={() => router.push({ pathname: '/quick-add', params })}
          />
          <ActionButton
            icon={Scale}
            label={t('accounts.detail.setBalance')}
            isDisabled={isOffline}
            onPress={onSetBalance}
          />
        </>
      )}
      {account.type !== 'cash' && (
        <ActionButton
          icon={FileUp}
          label={t('accounts.detail.import')}
          isDisabled={isOffline}
          onPress={() => router.push({ pathname: '/imports/new', params })}
        />
      )}
    </View>
  );
}
