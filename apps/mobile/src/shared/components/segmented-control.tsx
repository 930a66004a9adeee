import { clsx } from 'clsx';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';

import { AppText } from './app-text';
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
    <View role="tablist" className="flex-row rounded-[14px] bg-muted px-[3px]">
      {props.options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === props.value}
          onPress={() => selectValue(value)}
          className="min-h-11 shrink grow py-[3px]"
        >
          <View
            className={clsx(
              'grow items-center justify-center rounded-chip border',
              props.options.length > 3 ? 'px-0.5' : 'px-3',
              value === props.value ? 'border-divider bg-raised' : 'border-transparent',
            )}
          >
            <AppText
              variant="labelStrong"
              tone={value === props.value ? 'text' : 'secondary'}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
