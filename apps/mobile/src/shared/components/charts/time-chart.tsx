import { Group, Line, rect, vec } from '@shopify/react-native-skia';
import { type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { type SharedValue, useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  CartesianChart,
  type ChartBounds,
  type PointsArray,
  useChartPressState,
} from 'victory-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { AppText, MAX_CELL_FONT_SCALE } from '../app-text';
import { useReveal } from './use-reveal';
import { useValueAxis, VALUE_AXIS_WIDTH, ValueAxis } from './value-axis';

const Y_KEYS: 'value'[] = ['value'];
const INITIAL_PRESS = { x: 0, y: { value: 0 } };
// A horizontal drag scrubs; a vertical one scrolls the screen.
const PRESS_CONFIG = {
  pan: { activeOffsetX: [-4, 4] as [number, number], failOffsetY: [-12, 12] as [number, number] },
};
const PADDING = { top: 9, bottom: 9, right: 8 };

export interface TimeChartProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  height: number;
  /** Evenly spaced labels of the time axis. Without them, neither axis is shown. */
  labels?: readonly string[];
  /** The drawing animates in again when this changes. */
  animationKey: string;
  /** Receives the index under the finger, then null on release. */
  onScrub: (index: number | null) => void;
}

export interface Plot {
  toPoints: (values: readonly number[]) => PointsArray;
  bounds: ChartBounds;
  cursor: { x: SharedValue<number>; y: SharedValue<number> } | null;
}

interface PlotProps {
  /** The series that the cursor follows: two or more evenly spaced values. */
  values: readonly number[];
  domain: [number, number];
  children: (plot: Plot) => ReactNode;
}

interface RevealProps {
  progress: SharedValue<number>;
  size: { width: number; height: number };
  children: ReactNode;
}

function RevealFromLeft({ progress, size: { width, height }, children }: RevealProps) {
  const clip = useDerivedValue(() => rect(0, 0, width * progress.get(), height), [width, height]);
  return <Group clip={clip}>{children}</Group>;
}

function CursorLine({
  x,
  height,
  color,
}: {
  x: SharedValue<number>;
  height: number;
  color: string;
}) {
  const transform = useDerivedValue(() => [{ translateX: x.get() }], [x]);
  return (
    <Line p1={vec(0, 0)} p2={vec(0, height)} color={color} strokeWidth={1} transform={transform} />
  );
}

/** The axes, reveal animation and scrubbing that the line and stacked area charts share. */
export function TimeChart(props: TimeChartProps & PlotProps) {
  const { summary, height, labels, values, domain, onScrub, children } = props;
  const { colors } = useTheme();
  const progress = useReveal(props.animationKey);
  const { ticks, gridProps } = useValueAxis(labels !== undefined);
  const data = useMemo(() => values.map((value, index) => ({ index, value })), [values]);
  const chartDomain = useMemo(() => ({ y: domain }), [domain]);
  const { state, isActive } = useChartPressState(INITIAL_PRESS);

  const reportScrub = useCallback(
    (index: number | null, isStart: boolean) => {
      if (isStart) playSelectionHaptic();
      onScrub(index);
    },
    [onScrub],
  );
  useAnimatedReaction(
    () => (state.isActive.get() && state.matchedIndex.get() >= 0 ? state.matchedIndex.get() : null),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(reportScrub, index, previousIndex === null);
    },
    [reportScrub, state],
  );

  return (
    <View accessible role="img" aria-label={summary}>
      <View className="flex-row" style={{ height }}>
        <View className="flex-1">
          <CartesianChart
            {...gridProps}
            data={data}
            xKey="index"
            yKeys={Y_KEYS}
            domain={chartDomain}
            padding={PADDING}
            chartPressState={state}
            chartPressConfig={PRESS_CONFIG}
            // Unlike `children`, this is not clipped, so a marker on the last point stays whole.
            renderOutside={({ xScale, yScale, chartBounds, canvasSize }) => (
              <RevealFromLeft progress={progress} size={canvasSize}>
                {children({
                  toPoints: (series) =>
                    series.map((yValue, xValue) => ({
                      xValue,
                      yValue,
                      x: xScale(xValue),
                      y: yScale(yValue),
                    })),
                  bounds: chartBounds,
                  cursor: isActive ? { x: state.x.position, y: state.y.value.position } : null,
                })}
                {isActive && (
                  <CursorLine x={state.x.position} height={height} color={colors.secondary} />
                )}
              </RevealFromLeft>
            )}
          >
            {() => null}
          </CartesianChart>
        </View>
        {labels && <ValueAxis ticks={ticks} />}
      </View>
      {labels && (
        <View className="flex-row justify-between" style={{ marginRight: VALUE_AXIS_WIDTH }}>
          {labels.map((label, index) => (
            <AppText
              key={index}
              variant="meta"
              tone="secondary"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {label}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}
