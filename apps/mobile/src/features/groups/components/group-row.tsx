import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { useTheme } from '@/shared/theme/theme';

interface GroupRowProps {
  name: string;
  description: string;
  icon: LucideIcon;
  isSelected: boolean;
  onSelect: () => void;
  /** A button beside the row, so that screen readers reach it separately. */
  action?: ReactNode;
}

export function GroupRow({ name, description, icon, isSelected, onSelect, action }: GroupRowProps) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center border-b border-divider">
      <View className="flex-1">
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={name}
          subtitle={description}
          leading={<IconTile icon={icon} color={isSelected ? colors.primary : colors.secondary} />}
          trailing={isSelected && <Check size={20} color={colors.primary} />}
          hasChevron={false}
          isLast
          onPress={onSelect}
        />
      </View>
      {action && <View className="-mr-3 ml-1">{action}</View>}
    </View>
  );
}
