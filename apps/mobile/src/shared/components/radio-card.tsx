import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { IconTile } from './icon-tile';
import { Touchable } from './touchable';

interface RadioCardProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Shown below the title row. */
  children: ReactNode;
}

/** One of a few options that each need more room than a list row. */
export function RadioCard(props: RadioCardProps) {
  const { icon, title, subtitle, isSelected, onSelect, children } = props;
  const { colors } = useTheme();
  const selectOption = () => {
    playSelectionHaptic();
    onSelect();
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectOption}
      className={clsx(
        'gap-3 rounded-card border bg-surface p-4',
        isSelected ? 'border-primary' : 'border-divider',
      )}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color={isSelected ? colors.primary : colors.secondary} />
        <View className="flex-1 gap-0.5">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="meta" tone="secondary">
            {subtitle}
          </AppText>
        </View>
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full border-[1.5px]',
            isSelected ? 'border-primary bg-primary' : 'border-secondary',
          )}
        >
          {isSelected && <Check size={14} strokeWidth={3} color={colors.onPrimary} />}
        </View>
      </View>
      {children}
    </Touchable>
  );
}
