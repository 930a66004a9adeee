import { Circle, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Pie, PolarChart } from 'victory-native';

import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { findSliceIndex } from './chart-math';
import { useReveal } from './use-reveal';

const SIZE = 208;
const RADIUS = SIZE / 2;
const THICKNESS = 24;
export const DONUT_HOLE_SIZE = SIZE - 2 * THICKNESS;
/** Extends the ring's touch area inward to 44 pt. */
const TOUCH_GEOMETRY = { radius: RADIUS, innerRadius: RADIUS - 44 };
const RING_RADIUS = RADIUS - THICKNESS / 2;
const RING_ARC = `A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${RADIUS}`;
const RING_PATH = `M${RADIUS} ${RADIUS - RING_RADIUS} ${RING_ARC} ${RADIUS + RING_RADIUS} ${RING_ARC} ${RADIUS - RING_RADIUS}`;
const DIMMED_OPACITY = 0.25;

export type DonutSlice = { key: string; value: number; color: string };

interface DonutChartProps {
  summary: string;
  /** Each `value` is positive. Without slices, an empty ring is drawn. */
  slices: DonutSlice[];
  animationKey: string;
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
  /** Shown in the hole. */
  children: ReactNode;
}

export function DonutChart(props: DonutChartProps) {
  const { summary, slices, selectedKey, children } = props;
  const { colors } = useTheme();
  const progress = useReveal(props.animationKey);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd((point) => {
      const index = findSliceIndex(
        slices.map(({ value }) => value),
        point,
        TOUCH_GEOMETRY,
      );
      const key = index === null ? null : (slices[index]?.key ?? null);
      playSelectionHaptic();
      props.onSelect(key === selectedKey ? null : key);
    });
  const gap = { angularStrokeWidth: 3, angularStrokeColor: colors.background };
  return (
    <View className="items-center justify-center self-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute inset-0">
        <PolarChart data={slices} labelKey="key" valueKey="value" colorKey="color">
          {slices.length === 0 && (
            <Circle
              cx={RADIUS}
              cy={RADIUS}
              r={RING_RADIUS}
              style="stroke"
              strokeWidth={THICKNESS}
              color={colors.divider}
            />
          )}
          <Pie.Chart innerRadius={RADIUS - THICKNESS} startAngle={-90}>
            {({ slice }) => (
              <>
                <Pie.Slice
                  opacity={selectedKey === null || slice.label === selectedKey ? 1 : DIMMED_OPACITY}
                />
                {slices.length > 1 && <Pie.SliceAngularInset angularInset={gap} />}
              </>
            )}
          </Pie.Chart>
          {/* A stroke in the background color covers the ring and retracts clockwise. */}
          <Path
            path={RING_PATH}
            start={progress}
            style="stroke"
            strokeWidth={THICKNESS + 2}
            color={colors.background}
          />
        </PolarChart>
      </View>
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          className="absolute inset-0"
        />
      </GestureDetector>
      {children}
    </View>
  );
}
