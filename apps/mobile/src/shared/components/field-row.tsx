import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface FieldRowProps {
  label: string;
  value: string;
  /** Shown in secondary text while `value` is empty. */
  placeholder?: string;
  valueIcon?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-2 border-b border-divider py-2';

/** A record's field: its label at the left and its value at the right. */
export function FieldRow({ label, value, placeholder, valueIcon, onPress }: FieldRowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      <AppText variant="label" tone="secondary" className="grow pr-2">
        {label}
      </AppText>
      {valueIcon}
      <AppText
        variant={value ? 'bodyStrong' : 'label'}
        tone={value ? 'text' : 'secondary'}
        numberOfLines={3}
        className="max-w-[68%] text-right"
      >
        {value || placeholder}
      </AppText>
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      {content}
      <ChevronRight size={18} color={colors.secondary} />
    </Touchable>
  );
}
