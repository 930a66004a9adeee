import { formatDigits } from '@/shared/lib/money';

/** Options for a message with a count: `count` selects the plural form, and `number` is printed. */
export function toCountOptions(count: number) {
  return { count, number: formatDigits(count) };
}
