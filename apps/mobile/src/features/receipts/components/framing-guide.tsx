import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-[3px] border-t-[3px]',
  'right-0 top-0 rounded-tr-2xl border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 rounded-bl-2xl border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 rounded-br-2xl border-b-[3px] border-r-[3px]',
];

export function FramingGuide() {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center gap-3 px-5 pb-3 pt-5">
      <View className="w-full flex-1">
        {CORNER_CLASSES.map((classes) => (
          <View key={classes} className={`absolute h-9 w-9 border-primary ${classes}`} />
        ))}
      </View>
      <View className="rounded-input bg-scrim px-3.5 py-2">
        <AppText variant="metaStrong" tone="white" className="text-center">
          {t('receipts.framingHint')}
        </AppText>
      </View>
    </View>
  );
}
