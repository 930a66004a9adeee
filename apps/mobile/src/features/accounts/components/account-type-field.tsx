import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile, TILE_ICON_SIZE } from '@/ledger/components/category-tile';
import type { AccountType } from '@/shared/api/generated';
import { IconTile } from '@/shared/components/icon-tile';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

import { accountTypeSchema } from '../lib/account-input';

interface AccountTypeFieldProps {
  value: AccountType;
  onChange: (type: AccountType) => void;
}

export function AccountTypeField({ value, onChange }: AccountTypeFieldProps) {
  const { t } = useTranslation();
  const selectType = (type: AccountType) => {
    playSelectionHaptic();
    onChange(type);
  };
  return (
    <View role="radiogroup" aria-label={t('accounts.form.type')} className="flex-row flex-wrap">
      {accountTypeSchema.options.map((type) => (
        <CategoryTile
          key={type}
          columnCount={3}
          label={t(`accounts.types.${type}`)}
          icon={<IconTile {...ACCOUNT_TYPE_STYLES[type]} size={TILE_ICON_SIZE} />}
          isSelected={type === value}
          onPress={() => selectType(type)}
        />
      ))}
    </View>
  );
}
