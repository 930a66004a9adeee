import type { ImportResponse } from '@/shared/api/generated';
import { formatDate } from '@/shared/i18n/date-format';
import { i18n } from '@/shared/i18n/i18n';
import { isSameYear } from '@/shared/lib/dates';

const LEDGER_APP_FORMAT_IDS = ['money_forward', 'zaim'];

/** A ledger app's export covers several accounts; a statement covers one. */
export function isLedgerAppExport({ formatId }: ImportResponse): boolean {
  return LEDGER_APP_FORMAT_IDS.includes(formatId);
}

export function getFormatLabel({ formatName, accounts }: ImportResponse): string {
  if (formatName) return formatName;
  return i18n.t(accounts[0]?.type === 'card' ? 'imports.unlistedCard' : 'imports.unlistedBank');
}

export function formatPeriod({ startDate, endDate }: ImportResponse): string {
  if (!startDate || !endDate) return '';
  if (startDate === endDate) return formatDate(startDate, 'date');
  const isOneYear = isSameYear(startDate, endDate);
  return i18n.t('common.dateRange', {
    start: formatDate(startDate, 'date'),
    end: formatDate(endDate, isOneYear && i18n.language === 'ja' ? 'shortDay' : 'date'),
  });
}
