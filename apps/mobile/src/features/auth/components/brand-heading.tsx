import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { BrandMark } from '@/shared/components/brand-mark';

/** In a shorter window, the stacked heading would push the sign-up button off the screen. */
const MIN_STACKED_WINDOW_HEIGHT = 760;

export function BrandHeading() {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View className="items-center">
      <View className={clsx('items-center gap-3', !isStacked && 'mb-1 flex-row')}>
        <BrandMark size={isStacked ? 72 : 36} />
        <AppText role="heading" variant="title">
          {t('common.appName')}
        </AppText>
      </View>
      <AppText variant="label" tone="secondary" className="mt-1 text-center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}
