import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAccountLabel } from '@/ledger/names';
import type { Account } from '@/ledger/types';
import { AppText } from '@/shared/components/app-text';
import { RadioCard } from '@/shared/components/radio-card';
import { formatYen } from '@/shared/lib/money';

import { sumBalances } from '../lib/group-accounts';

interface GroupCardProps {
  name: string;
  icon: LucideIcon;
  accounts: readonly Account[];
  /** Replaces the account count. */
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
  /** An icon button. It is a sibling of the card, so that screen readers reach it separately. */
  action?: ReactNode;
}

export function GroupCard({ name, accounts, subtitle, action, ...cardProps }: GroupCardProps) {
  const { t } = useTranslation();
  const accountLabels = new Set(accounts.map(getAccountLabel));
  return (
    <View>
      <RadioCard
        {...cardProps}
        title={name}
        subtitle={subtitle ?? t('groups.accountCount', { count: accounts.length })}
      >
        <View className="gap-0.5 pr-9">
          <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatYen(sumBalances(accounts))}
          </AppText>
          <AppText variant="meta" tone="secondary" numberOfLines={1}>
            {[...accountLabels].join(t('common.separator'))}
          </AppText>
        </View>
      </RadioCard>
      {action && <View className="absolute bottom-3 right-[7px]">{action}</View>}
    </View>
  );
}
