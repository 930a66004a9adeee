import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getAccountFullName } from '@/ledger/names';
import { selectAccount } from '@/ledger/selectors/accounts';
import type { ImportAccountResponse, ImportResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import { toCountOptions } from '@/shared/i18n/count-options';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';
import { useTheme } from '@/shared/theme/theme';

import { isLedgerAppExport } from '../lib/labels';
import { DestinationSheet } from './destination-sheet';

interface SourceRowProps {
  source: ImportAccountResponse;
  isLast: boolean;
  onPress: () => void;
}

function StatementRow({ source, onPress }: SourceRowProps) {
  const { t } = useTranslation();
  const account = useAppSelector((state) => selectAccount(state, source.accountId));
  return (
    <FieldRow
      label={t('imports.account')}
      value={account ? getAccountFullName(account) : t('imports.newAccount', { name: source.name })}
      onPress={onPress}
    />
  );
}

function LedgerAppRow({ source, isLast, onPress }: SourceRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAppSelector((state) => selectAccount(state, source.accountId));
  const destination = (
    <View className="flex-row items-center gap-1">
      <ArrowRight size={13} color={colors.secondary} />
      <AppText variant="meta" tone="secondary" numberOfLines={2} className="shrink">
        {account ? getAccountFullName(account) : t('imports.createAccount')}
      </AppText>
    </View>
  );
  return (
    <ListRow
      title={source.name}
      subtitle={destination}
      leading={<IconTile {...ACCOUNT_TYPE_STYLES[source.type]} />}
      value={t('imports.rowCount', toCountOptions(source.rowCount))}
      isLast={isLast}
      onPress={onPress}
    />
  );
}

interface DestinationFieldsProps {
  record: ImportResponse;
  onSelect: (sourceIndex: number, accountId: string | null) => void;
}

/** Maps each account in the file to an account in the ledger. */
export function DestinationFields({ record, onSelect }: DestinationFieldsProps) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const SourceRow = isLedgerAppExport(record) ? LedgerAppRow : StatementRow;
  return (
    <>
      {isLedgerAppExport(record) && <SectionHeader title={t('imports.destination')} />}
      {record.accounts.map((source, index) => (
        <View key={index}>
          <SourceRow
            source={source}
            isLast={index === record.accounts.length - 1}
            onPress={() => setEditedIndex(index)}
          />
          {index === editedIndex && (
            <DestinationSheet
              source={source}
              onSelect={(accountId) => onSelect(index, accountId)}
              onClose={() => setEditedIndex(null)}
            />
          )}
        </View>
      ))}
    </>
  );
}
