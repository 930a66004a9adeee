import { useMemo, useState } from 'react';

import { useAppSelector } from '@/ledger/hooks';
import { selectGroupAccounts } from '@/ledger/selectors/accounts';
import { selectActiveGroup } from '@/ledger/selectors/snapshot';
import { selectToday } from '@/ledger/status-slice';
import { useCachedQuery } from '@/ledger/use-cached-query';
import { type AssetSnapshot, useGetAssetHistoryQuery } from '@/shared/api/generated';

import {
  type AssetHistory,
  type AssetRange,
  createAssetHistory,
  listTypeSeries,
  sampleHistory,
} from './asset-series';

export interface AssetHistoryResult {
  /** Only today's balances until `isLoaded`. */
  history: AssetHistory;
  points: AssetSnapshot[];
  /** Identifies the group and the range. */
  key: string;
  /** False if every balance in the range is ¥0. */
  hasAssets: boolean;
  isLoaded: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** The active group's asset history. It works offline and ends at Home's total. */
export function useAssetHistory(range: AssetRange): AssetHistoryResult {
  const groupId = useAppSelector(selectActiveGroup)?.id;
  const accounts = useAppSelector(selectGroupAccounts);
  const today = useAppSelector(selectToday);
  const name = `asset-history-${groupId ?? 'all'}`;
  const { data, error, refetch } = useCachedQuery(name, useGetAssetHistoryQuery({ groupId }), {
    refetchesOnLedgerChange: true,
  });
  const history = useMemo(
    () => createAssetHistory(data?.snapshots ?? [], accounts, today),
    [accounts, data, today],
  );
  const points = useMemo(() => sampleHistory(history, range), [history, range]);
  const hasAssets = useMemo(() => listTypeSeries(points).length > 0, [points]);
  return {
    history,
    points,
    key: `${name}-${range}`,
    hasAssets,
    isLoaded: data !== undefined,
    error,
    refetch,
  };
}

/** Returns the point under the finger, if any, and the chart's `onScrub` handler. */
export function useScrubbedPoint(points: readonly AssetSnapshot[]) {
  const [index, setIndex] = useState<number | null>(null);
  return [index === null ? undefined : points[index], setIndex] as const;
}
