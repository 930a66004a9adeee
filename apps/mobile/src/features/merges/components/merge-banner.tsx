import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { Banner } from '@/shared/components/banner';

import { selectSuggestedRows } from '../lib/merge-pair';

/** Leads to the newest undecided merge, whose two rows both count in the totals until then. */
export function MergeBanner() {
  const { t } = useTranslation();
  const rows = useAppSelector(selectSuggestedRows);
  const [firstRow] = rows;
  if (!firstRow) return null;
  return (
    <Banner
      tone="primary"
      icon={Copy}
      className="mt-3"
      message={t('merges.suggested', { count: rows.length })}
      action={{
        label: t('merges.review'),
        onPress: () => router.push(`/transactions/${firstRow.id}`),
      }}
    />
  );
}
