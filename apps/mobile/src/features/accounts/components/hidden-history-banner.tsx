import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectHistoryStartDate } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { addDays } from '@/shared/lib/dates';

/** An account with a row within this many days of `historyStartDate` likely has older rows. */
const MAX_GAP_DAY_COUNT = 31;

/** Follows an account's last row when the free plan's viewable period truncates the list. */
export function HiddenHistoryBanner({ oldestDate }: { oldestDate: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const historyStartDate = useAppSelector(selectHistoryStartDate);
  if (!historyStartDate || oldestDate > addDays(historyStartDate, MAX_GAP_DAY_COUNT)) return null;
  return (
    <Banner
      tone="primary"
      icon={Lock}
      className="mt-3"
      message={t('accounts.detail.hiddenHistory')}
      action={{
        label: t('common.seeAll'),
        onPress: () => dispatch(premiumPromptOpened('history')),
      }}
    />
  );
}
