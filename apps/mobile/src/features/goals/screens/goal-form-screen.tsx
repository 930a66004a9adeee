import { useLocalSearchParams } from 'expo-router';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectCurrentPeriod } from '@/ledger/selectors/snapshot';
import { AmountCard } from '@/shared/components/amount-card';
import { DiscardGuard } from '@/shared/components/discard-guard';
import { FormAmountField, FormTextField } from '@/shared/components/form-fields';
import { Screen } from '@/shared/components/screen';
import { SuggestionChips } from '@/shared/components/suggestion-chips';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { ProgressSourceField } from '../components/progress-source-field';
import { formatForecast, getForecast, getSavedAmount, selectGoal } from '../lib/goal-progress';
import { MAX_NAME_LENGTH, useGoalForm } from '../lib/use-goal-form';

/** Edits the goal of the `id` parameter, or creates a goal without it. */
export function GoalFormScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const goal = useAppSelector((state) => selectGoal(state, id));
  const accounts = useAppSelector(selectAccounts);
  const { month } = useAppSelector(selectCurrentPeriod);
  const form = useGoalForm(goal);
  const { control } = form;
  const { name = '', targetJpy, monthlyJpy, accountId = null } = useWatch({ control });
  const savedJpy = getSavedAmount(
    { accountId, contributedJpy: goal?.contributedJpy ?? 0 },
    accounts,
  );
  const forecast =
    targetJpy && monthlyJpy ? getForecast(targetJpy - savedJpy, monthlyJpy, month) : null;
  const fillName = (value: string) =>
    form.setValue('name', value, { shouldDirty: true, shouldValidate: true });
  return (
    <Screen
      title={t(goal ? 'goals.editGoal' : 'goals.addGoal')}
      footer={<SubmitButton action={form} label={t('common.save')} onPress={form.submit} />}
    >
      <View className="gap-4 pt-2">
        <AmountCard
          icon={PiggyBank}
          gradient={ACCOUNT_TYPE_STYLES.deposit.gradient}
          name={name.trim() || t('goals.newGoal')}
          amountJpy={targetJpy ?? 0}
          caption={forecast ? formatForecast(forecast) : t('goals.forecastPrompt')}
        />
        <View className="gap-1">
          <FormTextField
            control={control}
            name="name"
            label={t('goals.name')}
            placeholder={t('goals.namePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            {...form.getNextFieldProps('targetJpy')}
          />
          {!goal && (
            <SuggestionChips
              suggestions={Object.values(t('goals.suggestedNames', { returnObjects: true }))}
              value={name}
              onSelect={fillName}
            />
          )}
        </View>
        <FormAmountField control={control} name="targetJpy" label={t('goals.target')} />
        <FormAmountField control={control} name="monthlyJpy" label={t('goals.monthly')} />
        <ProgressSourceField
          accountId={accountId}
          onChange={(value) => form.setValue('accountId', value, { shouldDirty: true })}
        />
      </View>
      <DiscardGuard hasInput={form.isDirty} isSaved={form.isSaved} />
    </Screen>
  );
}
