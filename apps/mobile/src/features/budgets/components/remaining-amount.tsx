import { useTranslation } from 'react-i18next';

import { AppText, type AppTextProps } from '@/shared/components/app-text';
import { formatYen } from '@/shared/lib/money';

import type { Spending } from '../lib/budget';

export function RemainingAmount({
  spending,
  variant,
}: {
  spending: Spending;
  variant: AppTextProps['variant'];
}) {
  const { t } = useTranslation();
  const remainingJpy = spending.limitJpy - spending.spentJpy;
  const isOver = remainingJpy < 0;
  return (
    <AppText variant={variant} tone={isOver ? 'danger' : 'text'}>
      {t(isOver ? 'budgets.over' : 'budgets.remaining', {
        amount: formatYen(Math.abs(remainingJpy)),
      })}
    </AppText>
  );
}
