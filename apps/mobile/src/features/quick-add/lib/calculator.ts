import { formatDigits } from '@/shared/lib/money';

export const OPERATORS = ['÷', '×', '−', '+'] as const;
export type Operator = (typeof OPERATORS)[number];

/** One digit more than the largest amount, so that going over the limit shows a message. */
const MAX_OPERAND_LENGTH = 9;
const MAX_EXPRESSION_LENGTH = 60;

export function isOperator(key: string | undefined): key is Operator {
  return OPERATORS.some((operator) => operator === key);
}

/** Returns `expression` after the key `key`: digits, an operator or `backspace`. */
export function applyKey(expression: string, key: string): string {
  if (key === 'backspace') return expression.slice(0, -1);
  if (expression.length >= MAX_EXPRESSION_LENGTH) return expression;
  if (isOperator(key)) {
    if (expression === '') return expression;
    return (isOperator(expression.at(-1)) ? expression.slice(0, -1) : expression) + key;
  }
  return expression.replace(/\d*$/, (operand) =>
    String(Number(operand + key)).slice(0, MAX_OPERAND_LENGTH),
  );
}

function evaluateTerm(term: string): number {
  let value = 1;
  for (const [, operator, operand] of term.matchAll(/([×÷]?)(\d+)/g)) {
    value = operator === '÷' ? value / Number(operand) : value * Number(operand);
  }
  return term.startsWith('−') ? -value : value;
}

/** Multiplies and divides first, and rounds the result to whole yen. Division by zero gives 0. */
export function evaluateExpression(expression: string): number {
  const terms = expression.match(/−?\d[\d×÷]*/g) ?? [];
  const total = terms.reduce((sum, term) => sum + evaluateTerm(term), 0);
  return Number.isFinite(total) ? Math.round(total) : 0;
}

/** `1,200 + 380`, or an empty string for a plain number. */
export function formatExpression(expression: string): string {
  if (/^\d*$/.test(expression)) return '';
  const tokens = expression.match(/\d+|\D/g) ?? [];
  return tokens.map((token) => (isOperator(token) ? token : formatDigits(Number(token)))).join(' ');
}
