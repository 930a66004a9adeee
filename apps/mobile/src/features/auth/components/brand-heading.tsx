import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { BrandMark } from '@/shared/components/brand-mark';

export function BrandHeading() {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <BrandMark />
      <AppText role="heading" variant="title" className="mt-3">
        {t('common.appName')}
      </AppText>
      <AppText variant="label" tone="secondary" className="mt-1 text-center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}
