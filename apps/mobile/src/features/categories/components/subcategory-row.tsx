import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Category } from '@/ledger/types';
import { IconButton } from '@/shared/components/icon-button';
import { ListRow } from '@/shared/components/list-row';

interface SubcategoryRowProps {
  category: Category;
  onRename: () => void;
  onDelete: () => void;
}

export function SubcategoryRow({ category, onRename, onDelete }: SubcategoryRowProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const name = getCategoryName(category);
  if (!category.userDefined) return <ListRow title={name} value={t('categories.builtIn')} />;
  const buttonProps = { size: 20, color: 'secondary', isDisabled: isOffline } as const;
  return (
    <ListRow
      title={name}
      trailing={
        <View className="-my-2 -mr-2.5 flex-row">
          <IconButton
            {...buttonProps}
            icon={Pencil}
            label={t('categories.renameNamed', { name })}
            onPress={onRename}
          />
          <IconButton
            {...buttonProps}
            icon={Trash}
            label={t('categories.deleteNamed', { name })}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}
