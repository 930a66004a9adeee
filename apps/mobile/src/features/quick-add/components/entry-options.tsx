import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSheet } from '@/ledger/components/account-sheet';
import { EntryDatePicker } from '@/ledger/components/entry-date-picker';
import { useAppSelector } from '@/ledger/hooks';
import { getAccountLabel } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import { selectToday } from '@/ledger/status-slice';
import { Chip, ChipRow } from '@/shared/components/chip';
import { formatDate } from '@/shared/i18n/date-format';

import type { QuickAddValues } from '../lib/use-quick-add-form';
import { DetailsSheet } from './details-sheet';

interface EntryOptionsProps {
  values: QuickAddValues;
  onChange: (changes: Partial<QuickAddValues>) => void;
}

/** The optional fields: date, account, payee and memo. */
export function EntryOptions({ values, onChange }: EntryOptionsProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const account = useAppSelector((state) => selectAccount(state, values.accountId));
  const [openField, setOpenField] = useState<'date' | 'account' | 'details' | null>(null);
  const closeField = () => setOpenField(null);
  return (
    <>
      <ChipRow isCentered>
        <Chip
          icon={Calendar}
          label={values.date === today ? t('common.today') : formatDate(values.date, 'shortDay')}
          onPress={() => setOpenField('date')}
        />
        {values.kind !== 'transfer' && (
          <Chip
            icon={Wallet}
            label={getAccountLabel(account)}
            onPress={() => setOpenField('account')}
          />
        )}
        <Chip
          icon={Pencil}
          label={values.payee || values.memo || t('quickAdd.details')}
          onPress={() => setOpenField('details')}
        />
      </ChipRow>
      {openField === 'date' && (
        <EntryDatePicker
          value={values.date}
          onSelect={(date) => onChange({ date })}
          onClose={closeField}
        />
      )}
      {openField === 'account' && (
        <AccountSheet
          title={t('ledger.account')}
          accountId={values.accountId}
          onSelect={(accountId) => onChange({ accountId, toAccountId: null })}
          onClose={closeField}
        />
      )}
      {openField === 'details' && (
        <DetailsSheet values={values} onChange={onChange} onClose={closeField} />
      )}
    </>
  );
}
