import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface GridOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: ReactNode;
}

interface OptionGridProps<Value> {
  label: string;
  options: readonly GridOption<Value>[];
  value: Value | null;
  columnCount: number;
  onSelect: (value: Value) => void;
}

/** Radio buttons of equal width. */
export function OptionGrid<Value extends string | number>(props: OptionGridProps<Value>) {
  const selectValue = (value: Value) => {
    playSelectionHaptic();
    props.onSelect(value);
  };
  return (
    <View role="radiogroup" aria-label={props.label} className="-mx-1 flex-row flex-wrap">
      {props.options.map(({ value, label, accessibilityLabel, icon }) => (
        <View
          key={value}
          className="p-1"
          style={{ width: `${Math.floor(1_000 / props.columnCount) / 10}%` }}
        >
          <Touchable
            role="radio"
            aria-checked={value === props.value}
            aria-label={accessibilityLabel}
            onPress={() => selectValue(value)}
            className={clsx(
              'min-h-12 grow flex-row items-center justify-center gap-1 rounded-chip',
              value === props.value ? 'bg-primary' : 'bg-muted',
            )}
          >
            {icon}
            <AppText
              variant="bodyStrong"
              tone={value === props.value ? 'onPrimary' : 'text'}
              className="shrink text-center"
            >
              {label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
