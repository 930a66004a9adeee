import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/ledger/components/name-sheet';
import type { Account } from '@/ledger/types';
import { useRenameAccountMutation } from '@/shared/api/generated';

import { accountNameSchema, MAX_ACCOUNT_NAME_LENGTH } from '../lib/account-input';

export function RenameSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const { t } = useTranslation();
  const [renameAccount] = useRenameAccountMutation();
  return (
    <NameSheet
      title={t('accounts.detail.rename')}
      label={t('accounts.form.name')}
      name={account.name.slice(0, MAX_ACCOUNT_NAME_LENGTH)}
      schema={accountNameSchema}
      successMessage={t('accounts.detail.renamed')}
      sendName={(name) =>
        renameAccount({ accountId: account.id, accountUpdate: { name } }).unwrap()
      }
      onClose={onClose}
    />
  );
}
