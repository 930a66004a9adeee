import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { Badge } from '@/shared/components/badge';
import { ListRow } from '@/shared/components/list-row';
import { formatDigits } from '@/shared/lib/money';

import { selectUncategorizedCount } from '../lib/payee-groups';

/** Opens the uncategorized rows and shows their count. */
export function UncategorizedRow() {
  const { t } = useTranslation();
  const rowCount = useAppSelector(selectUncategorizedCount);
  return (
    <ListRow
      icon={ListChecks}
      title={t('categories.queue.title')}
      trailing={rowCount > 0 && <Badge tone="warning" label={formatDigits(rowCount)} />}
      onPress={() => router.push('/uncategorized')}
    />
  );
}
