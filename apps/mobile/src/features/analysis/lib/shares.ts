/** The whole that shares refer to. Debts and net refunds are no part of it. */
export function sumPositiveAmounts(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + Math.max(amount, 0), 0);
}

/** `25%`, or `<1%` for a positive `amount` that would round to zero. */
export function formatShare(amount: number, total: number): string {
  if (amount <= 0) return '0%';
  const percent = Math.round((amount / total) * 100);
  return percent === 0 ? '<1%' : `${percent}%`;
}
