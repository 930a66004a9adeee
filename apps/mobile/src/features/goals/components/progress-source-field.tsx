import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toAccountOption } from '@/ledger/components/account-sheet';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { FieldRow } from '@/shared/components/field-row';
import { IconTile } from '@/shared/components/icon-tile';
import { type Option, OptionSheet } from '@/shared/components/option-sheet';
import { useTheme } from '@/shared/theme/theme';

interface ProgressSourceFieldProps {
  /** Null for recorded contributions. */
  accountId: string | null;
  onChange: (accountId: string | null) => void;
}

export function ProgressSourceField({ accountId, onChange }: ProgressSourceFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const accounts = useAppSelector(selectAccounts).filter(({ type }) => type !== 'card');
  const options: Option<string | null>[] = [
    {
      value: null,
      label: t('goals.contributions'),
      description: t('goals.contributionsDescription'),
      leading: <IconTile icon={PiggyBank} color={colors.primary} size={38} />,
    },
    ...accounts.map(toAccountOption),
  ];
  return (
    <>
      <FieldRow
        label={t('goals.source')}
        value={options.find(({ value }) => value === accountId)?.label ?? ''}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('goals.source')}
          options={options}
          value={accountId}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
