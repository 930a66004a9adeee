import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';

const STEPS = ['download', 'pick', 'review'] as const;

/** The steps from an institution's website to rows in the ledger. */
export function ImportGuide() {
  const { t } = useTranslation();
  return (
    <Card role="list" className="gap-3">
      {STEPS.map((step, index) => (
        <View key={step} role="listitem" className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-primaryTint">
            <AppText variant="labelStrong" tone="primary" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText variant="label" className="flex-1">
            {t(`imports.guide.${step}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
