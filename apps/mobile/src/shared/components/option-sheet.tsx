import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>(props: OptionSheetProps<Value>) {
  const { title, options, value, onSelect, onClose, footer } = props;
  const { colors } = useTheme();
  const selectValue = (selectedValue: Value) => {
    playSelectionHaptic();
    onClose();
    onSelect(selectedValue);
  };
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {options.map((option, index) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          trailing={option.value === value && <Check size={20} color={colors.primary} />}
          hasChevron={false}
          isLast={index === options.length - 1}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Sheet>
  );
}
