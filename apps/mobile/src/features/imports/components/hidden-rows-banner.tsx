import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectIsPremium } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';
import { toCountOptions } from '@/shared/i18n/count-options';

export function HiddenRowsBanner({ hiddenCount }: { hiddenCount: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  if (isPremium || hiddenCount === 0) return null;
  return (
    <Banner
      tone="primary"
      icon={Lock}
      className="mt-3"
      message={t('imports.hiddenRows', toCountOptions(hiddenCount))}
      action={{
        label: t('imports.learnMore'),
        onPress: () => dispatch(premiumPromptOpened('history')),
      }}
    />
  );
}
