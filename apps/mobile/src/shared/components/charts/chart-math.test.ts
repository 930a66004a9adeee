import {
  findSliceIndex,
  formatAxisValue,
  getLineDomain,
  getZeroBasedDomain,
  stackValues,
} from './chart-math';

const RING = { radius: 100, innerRadius: 60 };

it.each([
  [
    [0, 0],
    [0, 1_000],
  ],
  [
    [-90_000, 10_000],
    [-90_000, 10_000],
  ],
  [
    [1_000_000, 1_000_000],
    [990_000, 1_010_000],
  ],
])('gives the line %j the domain %j', (values, expected) => {
  expect(getLineDomain(values)).toEqual(expected);
});

it.each([
  [[], [0, 1_000]],
  [
    [40_000, 9_000],
    [0, 40_000],
  ],
  [[-3_000], [-3_000, 0]],
])('gives the bars %j the domain %j', (values, expected) => {
  expect(getZeroBasedDomain(values)).toEqual(expected);
});

it.each([
  [0, '0', '0'],
  [5_000, '5000', '5K'],
  [4_285_000, '428.5万', '4.285M'],
  [-200_000, '−20万', '−200K'],
  [10_000_000_000, '100億', '10B'],
])('labels %d as %s and %s', (value, japanese, english) => {
  expect([formatAxisValue(value, 'ja'), formatAxisValue(value, 'en')]).toEqual([japanese, english]);
});

it('stacks negative values apart from positive ones', () => {
  const series = [
    [10, 20],
    [-3, 5],
  ];

  expect(stackValues(series, 1)).toEqual([
    [10, 20],
    [10, 25],
  ]);
  expect(stackValues(series, -1)).toEqual([
    [0, 0],
    [-3, 0],
  ]);
});

it.each([
  ['right', { x: 190, y: 100 }, 0],
  ['upper left', { x: 40, y: 40 }, 1],
  ['hole', { x: 100, y: 100 }, null],
  ['corner', { x: 0, y: 0 }, null],
])('finds the slice for a tap at the %s', (_name, point, expected) => {
  expect(findSliceIndex([75, 25], point, RING)).toBe(expected);
});
