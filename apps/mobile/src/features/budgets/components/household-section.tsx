import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { useServerAction } from '@/ledger/use-server-action';
import { type AgeBand, useUpdateProfileMutation } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { OptionGrid } from '@/shared/components/option-grid';
import { ScreenHero } from '@/shared/components/screen-hero';
import {
  AGE_BANDS,
  formatAgeBand,
  formatHouseholdSize,
  HOUSEHOLD_SIZES,
} from '@/shared/i18n/household';

interface Household {
  householdSize: number | null;
  ageBand: AgeBand | null;
}

/** Saves as soon as both fields have a value. */
function HouseholdForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [household, setHousehold] = useState<Household>({
    householdSize: user.householdSize,
    ageBand: user.ageBand,
  });
  const [updateProfile] = useUpdateProfileMutation();
  const action = useServerAction({ showsErrorToast: true });
  const changeHousehold = async (changes: Partial<Household>) => {
    if (action.isPending) return;
    const profileUpdate = { ...household, ...changes };
    setHousehold(profileUpdate);
    if (profileUpdate.householdSize === null || profileUpdate.ageBand === null) return;
    if (await action.run(() => updateProfile({ profileUpdate }).unwrap())) onSaved();
  };
  return (
    <View>
      <ScreenHero
        icon={Users}
        title={t('budgets.householdTitle')}
        message={t('budgets.householdMessage')}
      />
      <AppText variant="label" tone="secondary">
        {t('settings.profile.householdSize')}
      </AppText>
      <OptionGrid
        label={t('settings.profile.householdSize')}
        columnCount={3}
        options={HOUSEHOLD_SIZES.map((value) => ({ value, label: formatHouseholdSize(value) }))}
        value={household.householdSize}
        onSelect={(householdSize) => changeHousehold({ householdSize })}
      />
      <AppText variant="label" tone="secondary" className="mt-4">
        {t('settings.profile.ageBand')}
      </AppText>
      <OptionGrid
        label={t('settings.profile.ageBand')}
        columnCount={3}
        options={AGE_BANDS.map((value) => ({ value, label: formatAgeBand(value) }))}
        value={household.ageBand}
        onSelect={(ageBand) => changeHousehold({ ageBand })}
      />
    </View>
  );
}

/** Asks for the household size and age band where one is missing, and otherwise shows them. */
export function HouseholdSection() {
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
