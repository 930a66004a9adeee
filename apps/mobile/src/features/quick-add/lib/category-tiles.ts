import { isManualEntry } from '@/ledger/row-kinds';
import { type CategoriesById, getTopLevelId } from '@/ledger/totals';
import type { Transaction } from '@/ledger/types';

const TILE_COUNT = 7;

export type TileScope = 'expense' | 'income';

interface TileOptions {
  categories: CategoriesById;
  recentRows: readonly Transaction[];
  scope: TileScope;
  selectedId: string;
}

/** Returns the categories that the user enters most, in display order so that tiles rarely move. */
function listMostUsedIds({ categories, recentRows, scope }: TileOptions): string[] {
  const candidateIds = [...categories.values()]
    .filter(({ isIncome, parentId }) => (scope === 'income' ? isIncome : !isIncome && !parentId))
    .map(({ id }) => id);
  const usedIds = recentRows
    .filter((row) => isManualEntry(row) && row.kind === scope)
    .map(({ categoryId }) =>
      scope === 'income' ? categoryId : getTopLevelId(categoryId, categories),
    );
  const countUses = (id: string) => usedIds.filter((usedId) => usedId === id).length;
  const mostUsedIds = [...candidateIds]
    .sort((first, second) => countUses(second) - countUses(first))
    .slice(0, TILE_COUNT);
  return candidateIds.filter((id) => mostUsedIds.includes(id));
}

/** `selectedId` always has a tile: its own, its parent's, or else the last one. */
export function listTileIds(options: TileOptions): string[] {
  const { categories, selectedId } = options;
  const ids = listMostUsedIds(options);
  if (ids.includes(selectedId)) return ids;
  const parentIndex = ids.indexOf(getTopLevelId(selectedId, categories));
  ids[parentIndex < 0 ? ids.length - 1 : parentIndex] = selectedId;
  return ids;
}
