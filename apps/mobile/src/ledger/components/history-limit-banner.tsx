import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/banner';
import { formatDate } from '@/shared/i18n/date-format';

import { useAppDispatch, useAppSelector } from '../hooks';
import { selectHistoryStartDate, selectPeriod } from '../selectors/snapshot';
import { premiumPromptOpened } from '../status-slice';

/** Says that the figures of `month` leave out its first days, which the free plan hides. */
export function HistoryLimitBanner({ month }: { month: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const historyStartDate = useAppSelector(selectHistoryStartDate);
  const { startDate } = useAppSelector((state) => selectPeriod(state, month));
  if (historyStartDate === null || startDate >= historyStartDate) return null;
  return (
    <Banner
      tone="primary"
      icon={Lock}
      className="my-2"
      message={t('ledger.historyLimit', { date: formatDate(historyStartDate, 'date') })}
      action={{
        label: t('common.seeAll'),
        onPress: () => dispatch(premiumPromptOpened('history')),
      }}
    />
  );
}
