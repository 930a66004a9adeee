import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { ListRow } from '@/shared/components/list-row';
import { formatYen } from '@/shared/lib/money';

import { InstitutionAvatar } from './institution-avatar';

export function ManualAccountRow({ account, isLast }: { account: Account; isLast: boolean }) {
  const { t } = useTranslation();
  const { institutionId, institutionName, name } = account;
  const details = [institutionName !== name && institutionName, t('accounts.manual')];
  return (
    <View className={isLast ? undefined : 'border-b border-divider'}>
      <ListRow
        isLast
        title={name}
        subtitle={details.filter(Boolean).join(t('common.separator'))}
        leading={<InstitutionAvatar institutionId={institutionId} name={institutionName ?? name} />}
        trailing={<AppText variant="bodyStrong">{formatYen(account.balanceJpy)}</AppText>}
        hasChevron={false}
        onPress={() => router.push(`/accounts/${account.id}`)}
      />
    </View>
  );
}
