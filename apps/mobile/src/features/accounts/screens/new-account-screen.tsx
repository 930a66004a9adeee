import { useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { AppText } from '@/shared/components/app-text';
import { Chip } from '@/shared/components/chip';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormAmountField, FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { getBalanceLabel, MAX_ACCOUNT_NAME_LENGTH } from '../lib/account-input';
import {
  accountTypeSchema,
  type NewAccountParams,
  useNewAccountForm,
} from '../lib/use-new-account-form';

export function NewAccountScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<NewAccountParams>();
  const form = useNewAccountForm(params);
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  return (
    <Screen
      title={t('accounts.form.title')}
      footer={
        <SubmitButton label={t('accounts.form.submit')} action={form} onPress={form.submit} />
      }
    >
      <View className="gap-5 pt-2">
        <FormTextField
          control={form.control}
          name="name"
          label={t('accounts.form.name')}
          placeholder={t('accounts.form.namePlaceholder')}
          maxLength={MAX_ACCOUNT_NAME_LENGTH}
          {...form.getNextFieldProps('amountJpy')}
        />
        <View className="gap-1">
          <AppText variant="label" tone="secondary">
            {t('accounts.form.type')}
          </AppText>
          <View
            role="radiogroup"
            aria-label={t('accounts.form.type')}
            className="flex-row flex-wrap gap-x-2"
          >
            {accountTypeSchema.options.map((type) => (
              <Chip
                key={type}
                role="radio"
                icon={ACCOUNT_TYPE_STYLES[type].icon}
                label={t(`accounts.types.${type}`)}
                isSelected={type === typeField.value}
                onPress={() => typeField.onChange(type)}
              />
            ))}
          </View>
        </View>
        <FormAmountField
          control={form.control}
          name="amountJpy"
          label={getBalanceLabel(typeField.value)}
          placeholder="0"
          hint={t('accounts.form.balanceHint')}
        />
      </View>
      <DiscardGuard hasInput={form.isDirty} isSaved={form.isSaved} />
    </Screen>
  );
}
