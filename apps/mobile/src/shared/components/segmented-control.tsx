import { clsx } from 'clsx';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';

import { AppText, MAX_CELL_FONT_SCALE } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const selectValue = (value: Value) => {
    playSelectionHaptic();
    props.onChange(value);
  };
  return (
    <View role="tablist" className="max-w-full flex-row rounded-[14px] bg-muted px-[3px]">
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === props.value}
          onPress={() => selectValue(value)}
          className="min-h-11 min-w-12 shrink grow py-[3px]"
        >
          <View
            className={clsx(
              'grow items-center justify-center rounded-chip border px-1',
              value === props.value ? 'border-divider bg-raised' : 'border-transparent',
            )}
          >
            <AppText
              variant="labelStrong"
              tone={value === props.value ? 'text' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              className="max-w-full"
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
