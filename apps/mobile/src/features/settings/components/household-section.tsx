import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectUser } from '@/ledger/selectors/snapshot';
import { selectIsOffline } from '@/ledger/status-slice';
import { AppText } from '@/shared/components/app-text';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import {
  AGE_BANDS,
  formatAgeBand,
  formatHouseholdSize,
  HOUSEHOLD_SIZES,
} from '@/shared/i18n/household';

import { useProfileUpdate } from '../lib/use-profile-update';
import { OptionRow } from './option-row';

export function HouseholdSection() {
  const { t } = useTranslation();
  const { saveProfile, isPending, pendingUpdate } = useProfileUpdate();
  const user = useAppSelector(selectUser);
  const { householdSize, ageBand } = { ...user, ...pendingUpdate };
  const isDisabled = useAppSelector(selectIsOffline) || isPending;

  const emptyOption = { value: null, label: t('settings.profile.notSet') };
  const sizeOptions = HOUSEHOLD_SIZES.map((value) => ({
    value,
    label: formatHouseholdSize(value),
  }));
  const ageOptions = AGE_BANDS.map((value) => ({ value, label: formatAgeBand(value) }));
  const purpose = (
    <AppText variant="meta" tone="secondary">
      {t('settings.profile.purpose')}
    </AppText>
  );

  return (
    <>
      <SectionHeader title={t('settings.sections.household')} />
      <ListRow
        icon={CalendarDays}
        title={t('settings.monthStart.title')}
        value={t('settings.monthStart.day', { day: user.monthStartDay })}
        onPress={() => router.push('/settings/month-start')}
      />
      <OptionRow
        icon={Users}
        title={t('settings.profile.householdSize')}
        options={[...sizeOptions, emptyOption]}
        value={householdSize}
        onSelect={(value) => saveProfile({ householdSize: value })}
        footer={purpose}
        isDisabled={isDisabled}
      />
      <OptionRow
        icon={Cake}
        title={t('settings.profile.ageBand')}
        options={[...ageOptions, emptyOption]}
        value={ageBand}
        onSelect={(value) => saveProfile({ ageBand: value })}
        footer={purpose}
        isDisabled={isDisabled}
        isLast
      />
    </>
  );
}
