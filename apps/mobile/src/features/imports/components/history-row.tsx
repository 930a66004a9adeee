import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getAccountFullName } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import type { ImportResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { ListRow } from '@/shared/components/list-row';
import { toCountOptions } from '@/shared/i18n/count-options';
import { formatTimestamp } from '@/shared/i18n/date-format';

import { formatPeriod, getFormatLabel, isLedgerAppExport } from '../lib/labels';
import { FormatIcon } from './format-icon';

const STATUS_TONES = { running: 'primary', failed: 'danger', undone: 'secondary' } as const;

export function HistoryRow({ record, isLast }: { record: ImportResponse; isLast: boolean }) {
  const { t } = useTranslation();
  const { status } = record;
  // Statements of different banks can share a format, so their account names them.
  const accountId = isLedgerAppExport(record) ? null : (record.accounts[0]?.accountId ?? null);
  const account = useAppSelector((state) => selectAccount(state, accountId));
  const outcome =
    status === 'completed' || status === 'preview' ? (
      <AppText variant="bodyStrong">
        {t('imports.rowCount', toCountOptions(record.newCount))}
      </AppText>
    ) : (
      <Badge tone={STATUS_TONES[status]} label={t(`imports.statuses.${status}`)} />
    );
  return (
    <ListRow
      title={account ? getAccountFullName(account) : getFormatLabel(record)}
      subtitle={
        <AppText variant="meta" tone="secondary" numberOfLines={1}>
          {formatPeriod(record)}
        </AppText>
      }
      leading={<FormatIcon record={record} />}
      trailing={
        <View className="items-end gap-0.5">
          {outcome}
          <AppText variant="meta" tone="secondary">
            {formatTimestamp(record.createdAt)}
          </AppText>
        </View>
      }
      hasChevron={false}
      isLast={isLast}
      onPress={() => router.push(`/imports/${record.id}`)}
    />
  );
}
