import Crown from 'lucide-react-native/icons/crown';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectIsPremium } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import { Badge } from '@/shared/components/badge';
import { SwitchRow } from '@/shared/components/switch-row';

type PremiumSwitchRowProps = ComponentProps<typeof SwitchRow>;

/** Marks a section that the free plan lacks. Renders nothing on Premium. */
export function PremiumBadge() {
  const { t } = useTranslation();
  if (useAppSelector(selectIsPremium)) return null;
  return <Badge tone="primary" icon={Crown} label={t('common.premium')} />;
}

/** On the free plan it shows as off and opens the premium prompt. */
export function PremiumSwitchRow({ isOn, onChange, ...rowProps }: PremiumSwitchRowProps) {
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const openPrompt = () => dispatch(premiumPromptOpened('notifications'));
  return (
    <SwitchRow
      {...rowProps}
      isOn={isPremium && isOn}
      onChange={isPremium ? onChange : openPrompt}
    />
  );
}
