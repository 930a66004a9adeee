import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/ledger/components/form-sheet';
import type { Account } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { FormAmountField } from '@/shared/components/form-fields';
import { SwitchRow } from '@/shared/components/switch-row';
import { showSuccessToast } from '@/shared/components/toast';
import { formatSignedYen, formatYen } from '@/shared/lib/money';

import { getBalanceLabel } from '../lib/account-input';
import { useBalanceForm } from '../lib/use-balance-form';

export function BalanceSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const { t } = useTranslation();
  const { form, differenceJpy } = useBalanceForm(account, () => {
    onClose();
    showSuccessToast(t('accounts.balance.saved'));
  });
  const isCashShortfall = account.type === 'cash' && differenceJpy !== null && differenceJpy < 0;
  return (
    <FormSheet title={t('accounts.detail.setBalance')} form={form} onClose={onClose}>
      <FormAmountField
        autoFocus
        control={form.control}
        name="amountJpy"
        label={getBalanceLabel(account.type)}
      />
      <FieldRow label={t('accounts.balance.recorded')} value={formatYen(account.balanceJpy)} />
      <FieldRow
        label={t('accounts.balance.difference')}
        value={differenceJpy === null ? '' : formatSignedYen(differenceJpy)}
        placeholder="—"
      />
      {isCashShortfall ? (
        <Controller
          control={form.control}
          name="isShortfallSpending"
          render={({ field }) => (
            <SwitchRow
              isLast
              title={t('accounts.balance.asSpending')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ) : (
        <AppText variant="meta" tone="secondary" className="min-h-14 pt-3">
          {t('accounts.balance.adjustmentNote')}
        </AppText>
      )}
    </FormSheet>
  );
}
