import BookOpen from 'lucide-react-native/icons/book-open';

import type { ImportResponse } from '@/shared/api/generated';
import { IconTile } from '@/shared/components/icon-tile';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { isLedgerAppExport } from '../lib/labels';

export const LEDGER_APP_STYLE = { icon: BookOpen, color: ACCOUNT_TYPE_STYLES.securities.color };

export function FormatIcon({ record, size }: { record: ImportResponse; size?: number }) {
  const { icon, color } = isLedgerAppExport(record)
    ? LEDGER_APP_STYLE
    : ACCOUNT_TYPE_STYLES[record.accounts[0]?.type ?? 'deposit'];
  return <IconTile icon={icon} color={color} size={size} />;
}
