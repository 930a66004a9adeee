import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { toAccountOption } from '@/ledger/components/account-sheet';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import type { ImportAccountResponse } from '@/shared/api/generated';
import { IconTile } from '@/shared/components/icon-tile';
import { OptionSheet } from '@/shared/components/option-sheet';
import { useTheme } from '@/shared/theme/theme';

interface DestinationSheetProps {
  source: ImportAccountResponse;
  /** A null `accountId` requests a new account. */
  onSelect: (accountId: string | null) => void;
  onClose: () => void;
}

export function DestinationSheet({ source, onSelect, onClose }: DestinationSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accounts = useAppSelector(selectAccounts);
  const newAccountOption = {
    value: null,
    label: t('imports.createAccount'),
    description: source.name,
    leading: <IconTile icon={Plus} color={colors.primary} size={38} />,
  };
  return (
    <OptionSheet
      title={t('imports.destinationOf', { name: source.name })}
      value={source.accountId}
      options={[newAccountOption, ...accounts.map(toAccountOption)]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
