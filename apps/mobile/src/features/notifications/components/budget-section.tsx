import ChartPie from 'lucide-react-native/icons/chart-pie';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/shared/components/section-header';

import { usePreference } from '../lib/use-preference';
import { PremiumBadge, PremiumSwitchRow } from './premium-switch-row';

export function BudgetSection() {
  const { t } = useTranslation();
  const [isAlertOn, saveIsAlertOn] = usePreference('budgetAlertOn');
  const [isSummaryOn, saveIsSummaryOn] = usePreference('monthlySummaryOn');
  return (
    <>
      <SectionHeader title={t('notifications.settings.budgetSection')} right={<PremiumBadge />} />
      <PremiumSwitchRow
        icon={Gauge}
        title={t('notifications.settings.budgetAlert')}
        subtitle={t('notifications.settings.budgetAlertHint')}
        isOn={isAlertOn}
        onChange={saveIsAlertOn}
      />
      <PremiumSwitchRow
        icon={ChartPie}
        title={t('notifications.settings.monthlySummary')}
        isLast
        subtitle={t('notifications.settings.monthlySummaryHint')}
        isOn={isSummaryOn}
        onChange={saveIsSummaryOn}
      />
    </>
  );
}
