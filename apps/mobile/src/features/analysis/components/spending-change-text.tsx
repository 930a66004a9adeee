import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/ledger/hooks';
import { AppText } from '@/shared/components/app-text';
import { formatSignedYen } from '@/shared/lib/money';

import { selectSpendingChange } from '../lib/spending';

export function SpendingChangeText({ month, categoryId }: { month: string; categoryId?: string }) {
  const { t } = useTranslation();
  const change = useAppSelector(
    (state) => selectSpendingChange(state, month, categoryId),
    shallowEqual,
  );
  if (!change) return null;
  return (
    <AppText
      variant="meta"
      tone={change.changeJpy < 0 ? 'success' : 'secondary'}
      className="text-center"
    >
      {t(change.isPartial ? 'analysis.versusSameDay' : 'analysis.versusPreviousMonth', {
        amount: formatSignedYen(change.changeJpy),
      })}
    </AppText>
  );
}
