import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectIsPremium } from '@/ledger/selectors/snapshot';
import { premiumPromptOpened } from '@/ledger/status-slice';
import { Badge } from '@/shared/components/badge';
import { SwitchRow } from '@/shared/components/switch-row';

interface PremiumSwitchRowProps {
  title: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PremiumBadge() {
  const { t } = useTranslation();
  return <Badge tone="primary" icon={Crown} label={t('common.premium')} />;
}

/** On the free plan it shows as off and opens the premium prompt. */
export function PremiumSwitchRow({ title, hint, isOn, onChange }: PremiumSwitchRowProps) {
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const openPrompt = () => dispatch(premiumPromptOpened('notifications'));
  return (
    <SwitchRow
      title={title}
      subtitle={hint}
      isOn={isPremium && isOn}
      onChange={isPremium ? onChange : openPrompt}
    />
  );
}
