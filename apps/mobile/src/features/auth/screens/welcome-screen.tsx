import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/ledger/hooks';
import { updatePreferences } from '@/ledger/preferences/preferences-slice';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';
import { getLanguage } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/theme';

import { BrandHeading } from '../components/brand-heading';
import { LedgerIllustration } from '../components/ledger-illustration';

const BENEFITS = [
  { name: 'linking', icon: Landmark },
  { name: 'categorization', icon: Tags },
  { name: 'receipts', icon: ScanLine },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const switchLanguage = () =>
    dispatch(updatePreferences({ language: getLanguage() === 'ja' ? 'en' : 'ja' }));
  return (
    <Screen
      left={null}
      right={
        <View className="pr-2.5">
          <TextButton label={t('auth.otherLanguage')} onPress={switchLanguage} />
        </View>
      }
      footer={
        <>
          <Button label={t('auth.createAccount')} onPress={() => router.push('/sign-up')} />
          <Button
            variant="secondary"
            label={t('auth.signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </>
      }
    >
      <BrandHeading />
      <View className="grow justify-evenly gap-5 pt-3">
        <LedgerIllustration />
        <View className="max-w-full gap-3 self-center">
          {BENEFITS.map(({ name, icon: Icon }) => (
            <View key={name} className="flex-row items-center gap-3">
              <Icon size={20} color={colors.secondary} />
              <AppText className="shrink">{t(`auth.benefits.${name}`)}</AppText>
            </View>
          ))}
        </View>
      </View>
    </Screen>
  );
}
