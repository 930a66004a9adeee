import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { GradientCard } from '@/shared/components/gradient-card';
import { formatYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { type Forecast, formatForecast } from '../lib/goal-progress';

interface GoalPreviewProps {
  name: string;
  targetJpy: number;
  /** Null until both amounts are entered. */
  forecast: Forecast | null;
}

/** The goal as its form's fields describe it. */
export function GoalPreview({ name, targetJpy, forecast }: GoalPreviewProps) {
  const { t } = useTranslation();
  return (
    <GradientCard colors={ACCOUNT_TYPE_STYLES.deposit.gradient}>
      <View className="flex-row items-center gap-2">
        <PiggyBank size={20} color="white" />
        <AppText variant="bodyStrong" tone="white" numberOfLines={1} className="flex-1">
          {name || t('goals.newGoal')}
        </AppText>
      </View>
      <AppText variant="title" tone="white" numberOfLines={1} className="mb-1 mt-2">
        {formatYen(targetJpy)}
      </AppText>
      <AppText aria-live="polite" variant="label" tone="white">
        {forecast ? formatForecast(forecast) : t('goals.forecastPrompt')}
      </AppText>
    </GradientCard>
  );
}
