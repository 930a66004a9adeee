import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/ledger/hooks';
import { discardRefusedChanges, retryRefusedChanges } from '@/ledger/outbox/outbox-actions';
import type { Transaction } from '@/ledger/types';
import { getErrorMessage } from '@/shared/api/error-message';
import { Banner } from '@/shared/components/banner';
import { TextButton } from '@/shared/components/text-button';
import { showErrorToast } from '@/shared/components/toast';

export function RefusalNotice({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!row.refusal) return null;
  return (
    <View className="mt-4">
      <Banner tone="danger" message={getErrorMessage(row.refusal)} />
      <View className="flex-row justify-center gap-8">
        <TextButton
          label={t('transactions.resend')}
          onPress={() => dispatch(retryRefusedChanges(row.id)).catch(showErrorToast)}
        />
        {/* A refused entry is removed with the delete button, which asks first. */}
        {!row.isRejected && (
          <TextButton
            label={t('transactions.discardChange')}
            onPress={() => dispatch(discardRefusedChanges(row.id)).catch(showErrorToast)}
          />
        )}
      </View>
    </View>
  );
}
