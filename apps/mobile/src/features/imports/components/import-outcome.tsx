import { useTranslation } from 'react-i18next';

import { AccountList } from '@/features/accounts/components/account-list';
import { UncategorizedRow } from '@/features/categories/components/uncategorized-row';
import { selectUncategorizedCount } from '@/features/categories/lib/payee-groups';
import { MergeBanner } from '@/features/merges/components/merge-banner';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import type { ImportResponse } from '@/shared/api/generated';
import { SectionHeader } from '@/shared/components/section-header';

import { HiddenRowsBanner } from './hidden-rows-banner';

/** Leads from a completed import to its accounts and to the rows that need a decision. */
export function ImportOutcome({ record }: { record: ImportResponse }) {
  const { t } = useTranslation();
  const hasUncategorizedRows = useAppSelector(selectUncategorizedCount) > 0;
  const accounts = useAppSelector(selectAccounts).filter(({ id }) =>
    record.accounts.some(({ accountId }) => accountId === id),
  );
  return (
    <>
      <HiddenRowsBanner hiddenCount={record.hiddenCount} />
      <MergeBanner />
      {hasUncategorizedRows && <UncategorizedRow />}
      {accounts.length > 0 && <SectionHeader title={t('imports.importedInto')} />}
      <AccountList hasFullNames accounts={accounts} />
    </>
  );
}
