import type { BudgetSuggestion } from '@/shared/api/generated';
import { i18n } from '@/shared/i18n/i18n';
import { formatYen } from '@/shared/lib/money';

/** `似た世帯 ¥64,000`: the amount with its source. */
export function formatSuggestion({ source, suggestedJpy }: BudgetSuggestion): string {
  return `${i18n.t(`budgets.sources.${source}`)} ${formatYen(suggestedJpy)}`;
}
