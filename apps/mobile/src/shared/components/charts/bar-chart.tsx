import { Group, vec } from '@shopify/react-native-skia';
import { clsx } from 'clsx';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { BarGroup, CartesianChart } from 'victory-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';

import { AppText } from '../app-text';
import { Touchable } from '../touchable';
import { getZeroBasedDomain } from './chart-math';
import type { ChartSeries } from './stacked-area-chart';
import { useReveal } from './use-reveal';
import { useValueAxis, VALUE_AXIS_WIDTH, ValueAxis } from './value-axis';

const LABEL_HEIGHT = 26;
const PADDING = { top: 9, bottom: 4 };
const CORNERS = { topLeft: 4, topRight: 4 };

interface BarChartProps {
  title: string;
  /** One item per group of bars. `summary` is read by screen readers. */
  columns: readonly { label: string; summary: string }[];
  /** Each has one value per column. Memoize it. */
  series: readonly ChartSeries[];
  height: number;
  animationKey: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function createLayout(series: readonly ChartSeries[], columnCount: number) {
  const data = Array.from({ length: columnCount }, (_, index): Record<string, number> => ({
    index,
    ...Object.fromEntries(series.map(({ key, values }) => [key, values[index]])),
  }));
  const x: [number, number] = [-0.5, columnCount - 0.5];
  const y = getZeroBasedDomain(series.flatMap(({ values }) => values));
  return { data, domain: { x, y }, yKeys: series.map(({ key }) => key) };
}

/** Grouped bars. Each column is a radio button. */
export function BarChart(props: BarChartProps) {
  const { columns, series, height, selectedIndex } = props;
  const progress = useReveal(props.animationKey);
  const transform = useDerivedValue(() => [{ scaleY: progress.get() }], [progress]);
  const { ticks, gridProps } = useValueAxis(true);
  const layout = useMemo(() => createLayout(series, columns.length), [series, columns.length]);
  const selectColumn = (index: number) => {
    playSelectionHaptic();
    props.onSelect(index);
  };
  return (
    <View style={{ paddingBottom: LABEL_HEIGHT }}>
      <View aria-hidden className="flex-row" style={{ height }}>
        <View className="flex-1">
          <CartesianChart {...gridProps} {...layout} xKey="index" padding={PADDING}>
            {({ points, chartBounds, yScale }) => (
              <Group origin={vec(0, yScale(0))} transform={transform}>
                <BarGroup
                  chartBounds={chartBounds}
                  betweenGroupPadding={series.length > 1 ? 0.4 : 0.55}
                  withinGroupPadding={series.length > 1 ? 0.1 : 0}
                  roundedCorners={CORNERS}
                >
                  {series.map(({ key, color }) => (
                    <BarGroup.Bar key={key} points={points[key] ?? []} color={color} />
                  ))}
                </BarGroup>
              </Group>
            )}
          </CartesianChart>
        </View>
        <ValueAxis ticks={ticks} />
      </View>
      <View
        role="radiogroup"
        aria-label={props.title}
        className="absolute bottom-0 left-0 top-0 flex-row"
        style={{ right: VALUE_AXIS_WIDTH }}
      >
        {columns.map(({ label, summary }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={summary}
            aria-checked={index === selectedIndex}
            onPress={() => selectColumn(index)}
            className="flex-1 items-center justify-end"
          >
            <View
              // Android drops the radius of a flattened view when it later gains a background.
              collapsable={false}
              className={clsx(
                'rounded-full px-1.5 py-[3px]',
                index === selectedIndex && 'bg-primaryTint',
              )}
            >
              <AppText
                variant={index === selectedIndex ? 'metaStrong' : 'meta'}
                tone={index === selectedIndex ? 'primary' : 'secondary'}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
