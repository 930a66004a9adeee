import { useLocalSearchParams } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { AmountCard } from '@/shared/components/amount-card';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormAmountField, FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { AccountTypeField } from '../components/account-type-field';
import { getBalanceLabel, MAX_ACCOUNT_NAME_LENGTH, toBalance } from '../lib/account-input';
import { type NewAccountParams, useNewAccountForm } from '../lib/use-new-account-form';

export function NewAccountScreen() {
  const { t } = useTranslation();
  const form = useNewAccountForm(useLocalSearchParams<NewAccountParams>());
  const { control } = form;
  const { value: type, onChange: changeType } = useController({ control, name: 'type' }).field;
  const [name, amountJpy] = useWatch({ control, name: ['name', 'amountJpy'] });
  return (
    <Screen
      title={t('accounts.form.title')}
      footer={
        <SubmitButton label={t('accounts.form.submit')} action={form} onPress={form.submit} />
      }
    >
      <View className="gap-4 pt-1">
        {/* A preview of the fields below, which a screen reader would only repeat. */}
        <View aria-hidden>
          <AmountCard
            {...ACCOUNT_TYPE_STYLES[type]}
            name={name.trim() || t('accounts.form.unnamed')}
            amountJpy={toBalance(type, amountJpy ?? 0)}
            caption={t(`accounts.types.${type}`)}
          />
        </View>
        <FormTextField
          control={control}
          name="name"
          label={t('accounts.form.name')}
          placeholder={t(`accounts.form.namePlaceholders.${type}`)}
          maxLength={MAX_ACCOUNT_NAME_LENGTH}
          {...form.getNextFieldProps('amountJpy')}
        />
        <AccountTypeField value={type} onChange={changeType} />
        <FormAmountField
          control={control}
          name="amountJpy"
          label={getBalanceLabel(type)}
          placeholder="0"
          hint={t('accounts.form.balanceHint')}
        />
      </View>
      <DiscardGuard hasInput={form.isDirty} isSaved={form.isSaved} />
    </Screen>
  );
}
