import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { HeroAmount } from '@/shared/components/hero-amount';

import { CardsIllustration } from './cards-illustration';

/** Below this height the illustration would push the buttons under the tab bar. */
const MIN_ILLUSTRATED_HEIGHT = 660;

export function EmptyHome() {
  const { t } = useTranslation();
  const { canLinkInstitutions } = useAppSelector(selectSnapshot).capabilities;
  const isCompact = useWindowDimensions().height < MIN_ILLUSTRATED_HEIGHT;
  return (
    <>
      <View className="items-center">
        <AppText variant="label" tone="secondary">
          {t('ledger.totalAssets')}
        </AppText>
        <HeroAmount amountJpy={0} />
      </View>
      <View className="grow justify-center gap-7 py-6">
        <View className="items-center gap-2">
          {!isCompact && <CardsIllustration />}
          <AppText variant="header" className="mt-5 text-center">
            {t('home.emptyTitle')}
          </AppText>
          <AppText tone="secondary" className="text-center">
            {t(canLinkInstitutions ? 'home.emptyMessage' : 'home.emptyImportMessage')}
          </AppText>
        </View>
        <View className="gap-2.5">
          <Button
            icon={Link}
            label={t('home.linkFirstAccount')}
            onPress={() => router.push('/link')}
          />
          <Button
            variant="secondary"
            icon={Plus}
            label={t('home.addExpense')}
            onPress={() => router.push('/quick-add')}
          />
        </View>
      </View>
    </>
  );
}
