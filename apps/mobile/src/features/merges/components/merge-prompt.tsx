import type { Transaction } from '@/ledger/types';

export function MergePrompt(_props: { row: Transaction }) {
  return null;
}
