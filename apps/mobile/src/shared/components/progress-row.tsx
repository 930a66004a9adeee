import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { ProgressBar } from './progress-bar';
import { Touchable } from './touchable';

interface ProgressRowProps {
  title: string;
  leading: ReactNode;
  /** At the right of the title. */
  value: ReactNode;
  progress: number;
  color?: string;
  /** Below the bar, at the left and the right. */
  notes: readonly [string, string?];
  isLast: boolean;
  onPress: () => void;
}

const LINE_CLASSES = 'flex-row flex-wrap items-baseline justify-between gap-x-3';

/** A list row with a progress bar. */
export function ProgressRow(props: ProgressRowProps) {
  const { title, progress, color, notes, onPress } = props;
  return (
    <Touchable onPress={() => onPress()} className="flex-row items-center gap-3">
      {props.leading}
      <View className={clsx('flex-1 gap-1.5 py-3', !props.isLast && 'border-b border-divider')}>
        <View className={LINE_CLASSES}>
          <AppText variant="bodyStrong" numberOfLines={1} className="max-w-full">
            {title}
          </AppText>
          {props.value}
        </View>
        <View aria-hidden>
          <ProgressBar label={title} progress={progress} color={color} />
        </View>
        <View className={LINE_CLASSES}>
          {notes.map((note, index) => (
            <AppText key={index} variant="meta" tone="secondary">
              {note}
            </AppText>
          ))}
        </View>
      </View>
    </Touchable>
  );
}
