import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryIcon } from '@/ledger/components/category-icon';
import { useAppSelector } from '@/ledger/hooks';
import { getCategoryName } from '@/ledger/names';
import { selectIsOffline } from '@/ledger/status-slice';
import type { Category } from '@/ledger/types';
import { IconButton } from '@/shared/components/icon-button';
import { ListRow } from '@/shared/components/list-row';
import { toCountOptions } from '@/shared/i18n/count-options';

import { selectRowCount } from '../lib/category-usage';

interface SubcategoryRowProps {
  category: Category;
  isLast: boolean;
  onRename: () => void;
  onDelete: () => void;
}

export function SubcategoryRow({ category, isLast, onRename, onDelete }: SubcategoryRowProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const name = getCategoryName(category);
  const rowCount = useAppSelector((state) => selectRowCount(state, [category]));
  const rowProps = {
    title: name,
    subtitle: t('categories.rowCount', toCountOptions(rowCount)),
    leading: <CategoryIcon categoryId={category.id} size={36} />,
    isLast,
  };
  if (!category.userDefined) return <ListRow {...rowProps} />;
  const buttonProps = { size: 20, color: 'secondary', isDisabled: isOffline } as const;
  return (
    <ListRow
      {...rowProps}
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
