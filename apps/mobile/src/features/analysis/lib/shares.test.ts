import { formatShare } from './shares';

it.each([
  [250, 1_000, '25%'],
  [1, 1_000, '<1%'],
  [0, 0, '0%'],
])('formats %d of %d as %s', (amount, total, expected) => {
  expect(formatShare(amount, total)).toBe(expected);
});
