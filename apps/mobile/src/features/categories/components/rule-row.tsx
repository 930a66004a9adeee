import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getAccountLabel, getCategoryPath } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import { selectCategoriesById } from '@/ledger/selectors/snapshot';
import type { RuleResponse } from '@/shared/api/generated';
import { Badge } from '@/shared/components/badge';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { NEUTRAL_COLOR } from '@/shared/theme/category-styles';

interface RuleRowProps {
  rule: RuleResponse;
  isLast: boolean;
  onPress?: () => void;
}

export function RuleRow({ rule, ...rowProps }: RuleRowProps) {
  const { t } = useTranslation();
  const categories = useAppSelector(selectCategoriesById);
  const otherAccount = useAppSelector((state) => selectAccount(state, rule.transferAccountId));
  const details = rule.isTransfer
    ? [t('ledger.kinds.transfer'), otherAccount && getAccountLabel(otherAccount)]
    : [getCategoryPath(rule.categoryId, categories)];
  return (
    <ListRow
      title={rule.payee}
      subtitle={details.filter(Boolean).join(t('common.separator'))}
      leading={
        rule.isTransfer ? (
          <IconTile icon={ArrowLeftRight} color={NEUTRAL_COLOR} />
        ) : (
          <CategoryIcon categoryId={rule.categoryId} />
        )
      }
      trailing={rule.isInflow && <Badge tone="success" label={t('categories.rules.inflow')} />}
      {...rowProps}
    />
  );
}
