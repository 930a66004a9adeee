export interface DonutGeometry {
  radius: number;
  innerRadius: number;
}

const MIN_SPAN = 1_000;
/** A narrower value range would draw a trivial change as a steep one. */
const MIN_RELATIVE_SPAN = 0.02;
const SIGNIFICANT_DIGITS = 4;

const UNITS = {
  ja: [
    [1e8, '億'],
    [1e4, '万'],
  ],
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
} as const;

/** Returns `[min, max]` of `values`, widened so that it is never empty, but not below zero. */
export function getLineDomain(values: readonly number[]): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(MIN_SPAN, Math.max(-min, max) * MIN_RELATIVE_SPAN);
  const margin = Math.max(span - (max - min), 0) / 2;
  const lowerMargin = min < 0 ? margin : Math.min(margin, min);
  return [min - lowerMargin, max + 2 * margin - lowerMargin];
}

/** Returns a range that holds zero and all of `values`, and is never empty. */
export function getZeroBasedDomain(values: readonly number[]): [number, number] {
  const min = Math.min(0, ...values);
  return [min, Math.max(0, min + MIN_SPAN, ...values)];
}

/** `430万` or `4.3M`, without the yen sign. */
export function formatAxisValue(value: number, language: keyof typeof UNITS): string {
  const magnitude = Math.abs(value);
  const [divisor, suffix] = UNITS[language].find(([size]) => magnitude >= size) ?? [1, ''];
  const digits = Number((magnitude / divisor).toPrecision(SIGNIFICANT_DIGITS));
  return `${value < 0 ? '−' : ''}${digits}${suffix}`;
}

/**
 * Returns, for each of `series`, the outer edge of its band in a stack that grows up from zero
 * (`sign` 1) or down from zero (`sign` -1). Values of the other sign add nothing.
 */
export function stackValues(series: readonly (readonly number[])[], sign: 1 | -1): number[][] {
  let edges: number[] = [];
  return series.map((values) => {
    edges = values.map((value, index) => (edges[index] ?? 0) + (value * sign > 0 ? value : 0));
    return edges;
  });
}

/** Returns the index of the slice at `point`, or null off the ring. Slices run clockwise from 12. */
export function findSliceIndex(
  values: readonly number[],
  point: { x: number; y: number },
  { radius, innerRadius }: DonutGeometry,
): number | null {
  const [x, y] = [point.x - radius, point.y - radius];
  const distance = Math.hypot(x, y);
  if (distance < innerRadius || distance > radius) return null;
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  let remainder = turn * values.reduce((total, value) => total + value, 0);
  for (const [index, value] of values.entries()) {
    remainder -= value;
    if (remainder < 0) return index;
  }
  return null;
}
