/** The whole that shares refer to. Debts and net refunds are no part of it. */
export function sumPositiveAmounts(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + Math.max(amount, 0), 0);
}

export function getSharePercent(amount: number, total: number): number {
  return amount > 0 ? Math.round((amount / total) * 100) : 0;
}
