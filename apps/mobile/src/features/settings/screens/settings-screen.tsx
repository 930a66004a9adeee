import Constants from 'expo-constants';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';

import { AccountSection } from '../components/account-section';
import { DisplaySection } from '../components/display-section';
import { HouseholdSection } from '../components/household-section';
import { PrivacySection } from '../components/privacy-section';
import { SignOutRow } from '../components/sign-out-row';
import { SupportSection } from '../components/support-section';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <AccountSection />
      <HouseholdSection />
      <DisplaySection />
      <PrivacySection />
      <SupportSection />
      <View className="mt-4 border-t border-divider pt-2">
        <SignOutRow />
        <ListRow
          icon={Trash}
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete')}
          isDestructive
          isLast
        />
      </View>
      <AppText variant="meta" tone="secondary" className="mt-6 text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
