import { showSuccessToast } from '@/shared/components/toast';
import { formatDate } from '@/shared/i18n/date-format';
import { i18n } from '@/shared/i18n/i18n';
import { isSameYear } from '@/shared/lib/dates';
import { formatYen } from '@/shared/lib/money';

import { selectActiveGroup } from './selectors/snapshot';
import { selectIsInGroup, selectTransaction } from './selectors/transactions';
import { selectToday } from './status-slice';
import type { AppThunk } from './store';
import type { Transaction } from './types';

function formatSavedMessage({ amountJpy, date }: Transaction, today: string): string {
  const amount = formatYen(Math.abs(amountJpy));
  if (date === today) return i18n.t('ledger.saved', { amount });
  const isThisYear = isSameYear(date, today);
  const dateText = formatDate(date, isThisYear ? 'shortDay' : 'date');
  return i18n.t('ledger.savedOnDate', { amount, date: dateText });
}

/** Confirms an entry. It names a date other than today, and an active group that hides the row. */
export function showSavedEntryToast(transactionId: string): AppThunk<void> {
  return (_dispatch, getState) => {
    const state = getState();
    const row = selectTransaction(state, transactionId);
    if (!row) return;
    const message = formatSavedMessage(row, selectToday(state));
    const group = selectActiveGroup(state);
    showSuccessToast(
      group && !selectIsInGroup(state)(row)
        ? i18n.t('ledger.savedOutsideGroup', { message, name: group.name })
        : message,
    );
  };
}
