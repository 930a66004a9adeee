import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { FREE_CONNECTION_LIMIT } from '@/features/premium/lib/plan-limits';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { premiumPromptOpened } from '@/ledger/status-slice';
import { Banner } from '@/shared/components/banner';

import { selectIsAtConnectionLimit } from '../lib/account-selectors';

export function ConnectionLimitBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectIsAtConnectionLimit)) return null;
  return (
    <Banner
      tone="primary"
      icon={Lock}
      message={t('accounts.limitReached', { limit: FREE_CONNECTION_LIMIT })}
      action={{
        label: t('accounts.upgrade'),
        onPress: () => dispatch(premiumPromptOpened('connections')),
      }}
      className="mt-3"
    />
  );
}
