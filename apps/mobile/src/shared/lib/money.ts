export const MAX_MANUAL_AMOUNT_JPY = 99_999_999;
export const MINUS_SIGN = '−';

export function isValidManualAmount(amountJpy: number): boolean {
  return Number.isInteger(amountJpy) && amountJpy >= 1 && amountJpy <= MAX_MANUAL_AMOUNT_JPY;
}

/** `1,234`, without sign. */
export function formatDigits(amount: number): string {
  return String(Math.abs(Math.round(amount))).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `¥580` or `−¥580`. */
export function formatYen(amountJpy: number): string {
  return `${amountJpy < 0 ? MINUS_SIGN : ''}¥${formatDigits(amountJpy)}`;
}

/** `+¥580`, `−¥580` or `¥0`. */
export function formatSignedYen(amountJpy: number): string {
  return `${amountJpy > 0 ? '+' : ''}${formatYen(amountJpy)}`;
}

/** Reads typed text such as `１，２３４`. Returns null if it holds no digit. */
export function parseYen(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits ? Number(digits) : null;
}
