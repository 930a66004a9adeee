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
  /** Replaces `placeholder`. */
  error?: string;
  valueIcon?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-2 border-b border-divider py-2';

/** A record's field: its label at the left and its value at the right. */
export function FieldRow(props: FieldRowProps) {
  const { label, value, placeholder, error, valueIcon, onPress } = props;
  const placeholderTone = error ? 'danger' : 'secondary';
  const { colors } = useTheme();
  const content = (
    <>
      <AppText variant="label" tone="secondary" className="grow pr-2">
        {label}
      </AppText>
      {valueIcon}
      <AppText
        variant={value ? 'bodyStrong' : 'label'}
        tone={value ? 'text' : placeholderTone}
        role={error ? 'alert' : undefined}
        numberOfLines={3}
        className="max-w-[68%] text-right"
      >
        {value || (error ?? placeholder)}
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
