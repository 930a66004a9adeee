import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { useTheme } from '@/shared/theme/theme';

const EXTENDED_BENEFITS = ['connections', 'history', 'groups', 'charts'] as const;
const EXCLUSIVE_BENEFITS = ['alerts', 'reports', 'support', 'backup'] as const;
const FREE_CELL_CLASSES = 'w-[22%] text-center';
const PREMIUM_CELL_CLASSES = 'w-[31%] items-center text-center';

interface BenefitRowProps {
  name: string;
  /** Omitted for a benefit that only Premium includes. */
  values?: { free: string; premium: string };
}

function BenefitRow({ name, values }: BenefitRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = values
    ? t('premium.extendedBenefit', { name, ...values })
    : t('premium.exclusiveBenefit', { name });
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      className="min-h-11 flex-row items-center border-t border-divider py-2"
    >
      <AppText variant="labelStrong" className="flex-1">
        {name}
      </AppText>
      <AppText variant="label" tone="secondary" className={FREE_CELL_CLASSES}>
        {values?.free ?? '—'}
      </AppText>
      <View className={PREMIUM_CELL_CLASSES}>
        {values ? (
          <AppText variant="labelStrong" tone="primary">
            {values.premium}
          </AppText>
        ) : (
          <Check size={20} color={colors.primary} />
        )}
      </View>
    </View>
  );
}

export function PlanComparison() {
  const { t } = useTranslation();
  return (
    <View role="list" className="mt-4">
      <View className="absolute bottom-0 right-0 top-0 w-[31%] rounded-chip bg-primaryTint" />
      <View aria-hidden className="flex-row justify-end py-2.5">
        <AppText variant="meta" tone="secondary" className={FREE_CELL_CLASSES}>
          {t('premium.free')}
        </AppText>
        <AppText variant="metaStrong" tone="primary" className={PREMIUM_CELL_CLASSES}>
          {t('common.premium')}
        </AppText>
      </View>
      {EXTENDED_BENEFITS.map((key) => (
        <BenefitRow
          key={key}
          name={t(`premium.benefits.${key}.name`)}
          values={{
            free: t(`premium.benefits.${key}.free`),
            premium: t(`premium.benefits.${key}.premium`),
          }}
        />
      ))}
      {EXCLUSIVE_BENEFITS.map((key) => (
        <BenefitRow key={key} name={t(`premium.benefits.${key}`)} />
      ))}
    </View>
  );
}
