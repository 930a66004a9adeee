import { View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; values outside are clamped. */
  progress: number;
  color?: string;
  /** The position of a pace marker, from 0 to 1. */
  marker?: number;
}

function toPercent(ratio: number): number {
  return Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
}

export function ProgressBar({ label, progress, color, marker }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(progress)}
      className="h-2 rounded-full bg-divider"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${toPercent(progress)}%`, backgroundColor: color ?? colors.primary }}
      />
      {marker !== undefined && (
        <View
          className="absolute -top-[3px] -ml-px h-3.5 w-0.5 rounded-full bg-text"
          style={{ left: `${toPercent(marker)}%` }}
        />
      )}
    </View>
  );
}
