import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toAccountOption } from '@/ledger/components/account-sheet';
import { useAppSelector } from '@/ledger/hooks';
import { getAccountFullName } from '@/ledger/names';
import { selectAccounts } from '@/ledger/selectors/accounts';
import type { ImportAccountResponse, ImportResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { OptionSheet } from '@/shared/components/option-sheet';
import { SectionHeader } from '@/shared/components/section-header';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';
import { useTheme } from '@/shared/theme/theme';

import { isLedgerAppExport, toCountOptions } from '../lib/labels';

interface DestinationsProps {
  record: ImportResponse;
  /** Absent once the import has started. A null `accountId` asks for a new account. */
  onSelect?: (sourceIndex: number, accountId: string | null) => void;
}

/** The account that receives each account of the file. */
export function Destinations({ record, onSelect }: DestinationsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accounts = useAppSelector(selectAccounts);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getLabel = ({ accountId, name }: ImportAccountResponse) => {
    const account = accounts.find(({ id }) => id === accountId);
    if (account) return getAccountFullName(account);
    return onSelect ? t('imports.newAccount', { name }) : name;
  };

  const renderAccount = (source: ImportAccountResponse, sourceIndex: number) => {
    const openSheet = onSelect && (() => setEditedIndex(sourceIndex));
    if (!isLedgerAppExport(record)) {
      const label = t('imports.destination');
      return (
        <FieldRow key={sourceIndex} label={label} value={getLabel(source)} onPress={openSheet} />
      );
    }
    const destination = (
      <View className="flex-row items-center gap-1">
        <ArrowRight size={13} color={colors.secondary} />
        <AppText variant="meta" tone="secondary" numberOfLines={2} className="shrink">
          {source.accountId || !onSelect ? getLabel(source) : t('imports.createAccount')}
        </AppText>
      </View>
    );
    return (
      <ListRow
        key={sourceIndex}
        title={source.name}
        subtitle={destination}
        leading={<IconTile {...ACCOUNT_TYPE_STYLES[source.type]} />}
        value={t('imports.rowCount', toCountOptions(source.rowCount))}
        isLast={sourceIndex === record.accounts.length - 1}
        onPress={openSheet}
      />
    );
  };

  const editedSource = editedIndex === null ? undefined : record.accounts[editedIndex];
  return (
    <>
      {isLedgerAppExport(record) && <SectionHeader title={t('imports.destination')} />}
      {record.accounts.map(renderAccount)}
      {editedIndex !== null && editedSource && (
        <OptionSheet
          title={t('imports.destinationOf', { name: editedSource.name })}
          value={editedSource.accountId}
          options={[
            {
              value: null,
              label: t('imports.createAccount'),
              description: editedSource.name,
              leading: <IconTile icon={Plus} color={colors.primary} size={38} />,
            },
            ...accounts.map(toAccountOption),
          ]}
          onSelect={(accountId) => onSelect?.(editedIndex, accountId)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
