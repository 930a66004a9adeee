import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Scale } from 'victory-native';

import { getLanguage } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/theme';

import { AppText } from '../app-text';
import { formatAxisValue } from './chart-math';

export const VALUE_AXIS_WIDTH = 44;
const TICK_COUNT = 3;
const LABEL_HEIGHT = 14;

interface Tick {
  value: number;
  y: number;
}

/** Returns the grid props of a `CartesianChart`, and the ticks at which it draws the grid. */
export function useValueAxis(isVisible: boolean) {
  const { colors } = useTheme();
  const [ticks, setTicks] = useState<Tick[]>([]);
  const yAxis = useMemo(
    () => [{ tickCount: TICK_COUNT, lineColor: isVisible ? colors.divider : 'transparent' }],
    [colors.divider, isVisible],
  );
  const onScaleChange = useCallback((_xScale: Scale, yScale: Scale) => {
    setTicks(yScale.ticks(TICK_COUNT).map((value: number) => ({ value, y: yScale(value) })));
  }, []);
  return { ticks, gridProps: { yAxis, onScaleChange } };
}

/** Native text rather than Skia's, which would need a bundled Japanese font. */
export function ValueAxis({ ticks }: { ticks: readonly Tick[] }) {
  return (
    <View style={{ width: VALUE_AXIS_WIDTH }}>
      {ticks.map(({ value, y }) => (
        <AppText
          key={value}
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          allowFontScaling={false}
          className="absolute right-0"
          style={{ top: y - LABEL_HEIGHT / 2 }}
        >
          {formatAxisValue(value, getLanguage())}
        </AppText>
      ))}
    </View>
  );
}
