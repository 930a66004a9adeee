import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectRefusedRows } from '@/ledger/selectors/pending';
import { Banner } from '@/shared/components/banner';

/** Leads to a change that the server refused, whichever month it is in. */
export function RefusalBanner() {
  const { t } = useTranslation();
  const rows = useAppSelector(selectRefusedRows);
  const [firstRow] = rows;
  if (!firstRow) return null;
  return (
    <Banner
      tone="danger"
      className="mt-3"
      message={t('home.refused', { count: rows.length })}
      action={{
        label: t('home.review'),
        onPress: () => router.push(`/transactions/${firstRow.id}`),
      }}
    />
  );
}
