import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountField } from '@/ledger/components/account-field';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { Banner } from '@/shared/components/banner';

import type { QuickAddValues } from '../lib/use-quick-add-form';

interface TransferAccountsProps {
  values: QuickAddValues;
  onChange: (changes: Partial<QuickAddValues>) => void;
}

export function TransferAccounts({ values, onChange }: TransferAccountsProps) {
  const { t } = useTranslation();
  const hasSecondAccount = useAppSelector(selectAccounts).length > 1;
  const { accountId, toAccountId } = values;
  if (!hasSecondAccount) {
    return (
      <Banner
        tone="primary"
        icon={Info}
        message={t('quickAdd.needsSecondAccount')}
        action={{ label: t('quickAdd.addAccount'), onPress: () => router.push('/link') }}
      />
    );
  }
  return (
    <View className="border-t border-divider">
      <AccountField
        label={t('ledger.fromAccount')}
        accountId={accountId}
        // Choosing the receiving account as the source swaps the two.
        onChange={(id) =>
          onChange({ accountId: id, toAccountId: id === toAccountId ? accountId : toAccountId })
        }
      />
      <AccountField
        label={t('ledger.toAccount')}
        accountId={toAccountId}
        excludedAccountId={accountId}
        onChange={(id) => onChange({ toAccountId: id })}
      />
    </View>
  );
}
