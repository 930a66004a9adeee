import { Circle, LinearGradient, vec } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { Area, Line } from 'victory-native';

import { useTheme } from '@/shared/theme/theme';

import { getLineDomain } from './chart-math';
import { TimeChart, type TimeChartProps } from './time-chart';

interface LineChartProps extends TimeChartProps {
  /** Two or more evenly spaced values. A new array cancels a scrub, so memoize it. */
  values: readonly number[];
}

export function LineChart({ values, ...props }: LineChartProps) {
  const { colors } = useTheme();
  const domain = useMemo(() => getLineDomain(values), [values]);
  return (
    <TimeChart {...props} values={values} domain={domain}>
      {({ toPoints, bounds, cursor }) => {
        const points = toPoints(values);
        const marker = { cx: cursor?.x ?? bounds.right, cy: cursor?.y ?? points.at(-1)?.y ?? 0 };
        return (
          <>
            <Area points={points} y0={props.height} curveType="monotoneX">
              <LinearGradient
                start={vec(0, bounds.top)}
                end={vec(0, props.height)}
                colors={[`${colors.chartLine}47`, `${colors.chartLine}00`]}
              />
            </Area>
            <Line
              points={points}
              curveType="monotoneX"
              color={colors.chartLine}
              strokeWidth={2.5}
              strokeCap="round"
              strokeJoin="round"
            />
            <Circle {...marker} r={7.5} color={colors.background} />
            <Circle {...marker} r={5} color={colors.chartLine} />
          </>
        );
      }}
    </TimeChart>
  );
}
