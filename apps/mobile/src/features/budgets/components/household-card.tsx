import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { useServerAction } from '@/ledger/use-server-action';
import { type AgeBand, useUpdateProfileMutation } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { Chip } from '@/shared/components/chip';
import { FieldRow } from '@/shared/components/field-row';
import {
  AGE_BANDS,
  formatAgeBand,
  formatHouseholdSize,
  HOUSEHOLD_SIZES,
} from '@/shared/i18n/household';

interface ChoiceGroupProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value | null;
  format: (value: Value) => string;
  onChange: (value: Value) => void;
}

function ChoiceGroup<Value extends string | number>(props: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <AppText variant="label" tone="secondary">
        {props.label}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {props.values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={props.format(value)}
            isSelected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
    </View>
  );
}

function HouseholdForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [householdSize, setHouseholdSize] = useState(user.householdSize);
  const [ageBand, setAgeBand] = useState<AgeBand | null>(user.ageBand);
  const [updateProfile] = useUpdateProfileMutation();
  const action = useServerAction();
  const saveProfile = async () => {
    const profileUpdate = { householdSize, ageBand };
    if (await action.run(() => updateProfile({ profileUpdate }).unwrap())) onSaved();
  };
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <AppText role="heading" variant="section">
          {t('budgets.householdTitle')}
        </AppText>
        <AppText variant="label" tone="secondary">
          {t('budgets.householdMessage')}
        </AppText>
      </View>
      <ChoiceGroup
        label={t('settings.profile.householdSize')}
        values={HOUSEHOLD_SIZES}
        value={householdSize}
        format={formatHouseholdSize}
        onChange={setHouseholdSize}
      />
      <ChoiceGroup
        label={t('settings.profile.ageBand')}
        values={AGE_BANDS}
        value={ageBand}
        format={formatAgeBand}
        onChange={setAgeBand}
      />
      <SubmitButton
        action={action}
        variant="secondary"
        label={t('budgets.showSuggestions')}
        isDisabled={householdSize === null || ageBand === null}

        onPress={saveProfile}
      />
    </Card>
  );
}

/** Asks for the household size and age band where one is missing, and otherwise shows them. */
export function HouseholdCard() {
  const { t } = useTranslation();
  const { householdSize, ageBand } = useAppSelector(selectUser);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing || householdSize === null || ageBand === null) {
    return <HouseholdForm onSaved={() => setIsEditing(false)} />;
  }
  return (
    <FieldRow
      label={t('budgets.household')}
      value={[formatHouseholdSize(householdSize), formatAgeBand(ageBand)].join(
        t('common.separator'),
      )}
      onPress={() => setIsEditing(true)}
    />
  );
}
