import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/shared/components/field-row';

import { useAppSelector } from '../hooks';
import { getAccountFullName } from '../names';
import { selectAccount } from '../selectors/accounts';
import { AccountSheet } from './account-sheet';

interface AccountFieldProps {
  label: string;
  accountId: string | null;
  excludedAccountId?: string | null;
  /** Omit for a read-only field. */
  onChange?: (accountId: string) => void;
}

export function AccountField({ label, accountId, excludedAccountId, onChange }: AccountFieldProps) {
  const { t } = useTranslation();
  const account = useAppSelector((state) => selectAccount(state, accountId));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow
        label={label}
        value={accountId ? getAccountFullName(account) : ''}
        placeholder={t('ledger.chooseAccount')}
        onPress={onChange && (() => setIsOpen(true))}
      />
      {isOpen && onChange && (
        <AccountSheet
          title={label}
          accountId={accountId}
          excludedAccountId={excludedAccountId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
