import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { ListRow } from '@/shared/components/list-row';
import { formatYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { getUnlinkedSummary } from '../lib/sync-summary';
import { InstitutionAvatar } from './institution-avatar';

function AccountAvatar({
  account: { institutionId, institutionName, type },
}: {
  account: Account;
}) {
  if (institutionId && institutionName) {
    return <InstitutionAvatar institutionId={institutionId} name={institutionName} />;
  }
  const { icon: Icon, gradient } = ACCOUNT_TYPE_STYLES[type];
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: gradient[0] }}
    >
      <Icon size={19} color="white" />
    </View>
  );
}

export function ManualAccountRow({ account, isLast }: { account: Account; isLast: boolean }) {
  const { t } = useTranslation();
  const { institutionName, name, type } = account;
  const details = [institutionName !== name && institutionName, getUnlinkedSummary(type)];
  return (
    <View className={isLast ? undefined : 'border-b border-divider'}>
      <ListRow
        isLast
        title={name}
        subtitle={details.filter(Boolean).join(t('common.separator'))}
        leading={<AccountAvatar account={account} />}
        trailing={<AppText variant="bodyStrong">{formatYen(account.balanceJpy)}</AppText>}
        hasChevron={false}
        onPress={() => router.push(`/accounts/${account.id}`)}
      />
    </View>
  );
}
