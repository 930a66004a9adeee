import { Fragment, useMemo } from 'react';
import { AreaRange, Line } from 'victory-native';

import { getZeroBasedDomain, stackValues } from './chart-math';
import { TimeChart, type TimeChartProps } from './time-chart';

const FILL_OPACITY = 0.3;

export interface ChartSeries {
  key: string;
  color: string;
  values: readonly number[];
}

function listBands(series: readonly ChartSeries[], sign: 1 | -1) {
  const edges = stackValues(
    series.map(({ values }) => values),
    sign,
  );
  return series
    .map(({ key, color, values }, index) => ({
      key: `${key}${sign}`,
      color,
      innerEdge: edges[index - 1] ?? values.map(() => 0),
      outerEdge: edges[index] ?? [],
      isEmpty: values.every((value) => value * sign <= 0),
    }))
    .filter(({ isEmpty }) => !isEmpty);
}

function createLayout(series: readonly ChartSeries[]) {
  // Outer bands are painted first, so that a thin one does not hide the edge of a thick one.
  const bands = [...listBands(series, 1), ...listBands(series, -1)].reverse();
  return { bands, domain: getZeroBasedDomain(bands.flatMap(({ outerEdge }) => outerEdge)) };
}

interface StackedAreaChartProps extends TimeChartProps {
  /** One or more. A new array cancels a scrub, so memoize it. */
  series: readonly ChartSeries[];
}

/** Stacks positive values above zero and negative ones below it. */
export function StackedAreaChart({ series, ...props }: StackedAreaChartProps) {
  const { bands, domain } = useMemo(() => createLayout(series), [series]);
  return (
    <TimeChart {...props} values={series[0]?.values ?? []} domain={domain}>
      {({ toPoints }) =>
        bands.map(({ key, color, innerEdge, outerEdge }) => (
          <Fragment key={key}>
            <AreaRange
              lowerPoints={toPoints(innerEdge)}
              upperPoints={toPoints(outerEdge)}
              color={color}
              opacity={FILL_OPACITY}
            />
            <Line points={toPoints(outerEdge)} color={color} strokeWidth={2} strokeJoin="round" />
          </Fragment>
        ))
      }
    </TimeChart>
  );
}
