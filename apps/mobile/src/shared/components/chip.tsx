import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Marks a chip that opens a list of options. */
  hasChevron?: boolean;
  /** Makes the chip a radio button or a checkbox that reports `isSelected`. */
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, icon: Icon, isSelected = false, hasChevron, role } = props;
  const { colors } = useTheme();
  const tone = isSelected ? 'primary' : 'text';
  const handlePress = () => {
    playSelectionHaptic();
    onPress();
  };
  return (
    <Touchable
      role={role ?? 'button'}
      aria-checked={role && isSelected}
      aria-label={props.accessibilityLabel}
      onPress={handlePress}
      className="min-h-11 max-w-56 shrink justify-center"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-chip border px-3',
          isSelected ? 'border-primary bg-primaryTint' : 'border-transparent bg-muted',
        )}
      >
        {Icon && <Icon size={15} color={colors[tone]} />}
        <AppText variant="labelStrong" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {hasChevron && <ChevronDown size={14} color={colors[tone]} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. Its parent has the screen padding. */
export function ChipRow({ isCentered, children }: { isCentered?: boolean; children: ReactNode }) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={clsx('gap-2 px-5', isCentered && 'grow justify-center')}
      >
        {children}
      </ScrollView>
    </View>
  );
}
