import ChartArea from 'lucide-react-native/icons/chart-area';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/ledger/hooks';
import { premiumPromptOpened } from '@/ledger/status-slice';
import { AppText, MAX_CELL_FONT_SCALE } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { useTheme } from '@/shared/theme/theme';

const CHARTS = [
  { icon: ChartPie, titleKey: 'analysis.spendingBreakdown' },
  { icon: ChartColumn, titleKey: 'analysis.sixMonths' },
  { icon: ChartArea, titleKey: 'analysis.assetsByType' },
] as const;

export function LockedCharts() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  return (
    <View className="mt-4 flex-row gap-2">
      {CHARTS.map(({ icon: Icon, titleKey }) => (
        <Touchable
          key={titleKey}
          aria-label={t('analysis.lockedChart', { title: t(titleKey) })}
          onPress={() => dispatch(premiumPromptOpened('charts'))}
          className="flex-1 items-center justify-between gap-1 rounded-input border border-divider bg-surface px-1 py-3"
        >
          <Icon size={28} strokeWidth={1.6} color={colors.secondary} />
          <AppText
            variant="metaStrong"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="text-center"
          >
            {t(titleKey)}
          </AppText>
          <View className="flex-row flex-wrap items-center justify-center gap-x-1">
            <Lock size={11} color={colors.primary} />
            <AppText variant="meta" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} tone="primary">
              {t('common.premium')}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
