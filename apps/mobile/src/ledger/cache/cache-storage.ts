import { z } from 'zod';

import type { Snapshot } from '@/shared/api/generated';

import type { KeyValueStorage, MonthPartitions, Transaction } from '../types';
import { type CacheState, EMPTY_CACHE } from './cache-slice';
import { createChunkedStorage } from './chunked-storage';

/** Increment when a cached type changes. A cache of another version is rebuilt. */
const FORMAT_VERSION = 2;
const KEY_PREFIX = 'cache:';
const INDEX_KEY = `${KEY_PREFIX}index`;
const SNAPSHOT_KEY = `${KEY_PREFIX}snapshot`;
const getMonthKey = (month: string) => `${KEY_PREFIX}month:${month}`;
const getResponseKey = (name: string) => `${KEY_PREFIX}response:${name}`;

const indexSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  userId: z.string(),
  cursor: z.string().nullable(),
  lastSyncedAt: z.string().nullable(),
  historyStartDate: z.string().nullable(),
  months: z.array(z.string()),
  responses: z.array(z.string()),
});

// The remaining entries were written by this version, so a cheap check of their shape suffices.
const isSnapshot = (value: unknown): value is Snapshot | null =>
  value === null || Array.isArray((value as Snapshot).accounts);
const isPartition = (value: unknown): value is Transaction[] =>
  Array.isArray(value) && value.every((row: Transaction) => typeof row.amountJpy === 'number');

function listEntries({ snapshot, months, responses }: CacheState): Map<string, unknown> {
  return new Map<string, unknown>([
    [SNAPSHOT_KEY, snapshot],
    ...Object.entries(months).map(([month, rows]) => [getMonthKey(month), rows] as const),
    ...Object.entries(responses).map(([name, data]) => [getResponseKey(name), data] as const),
  ]);
}

/** The cache on disk. Loading throws if an entry is missing or unreadable. */
export function createCacheStorage(storage: KeyValueStorage, generateId: () => string) {
  const { readTexts, writeTexts, removeTexts } = createChunkedStorage(storage, generateId);
  /** The value last read or written under each key. A save skips the identical ones. */
  const savedEntries = new Map<string, unknown>();
  let lastWrite: Promise<unknown> = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => null);
    return result;
  }

  async function readEntries(names: readonly string[], getKey: (name: string) => string) {
    const texts = await readTexts(names.map(getKey));
    const values = names.map((name): [string, unknown] => {
      const value: unknown = JSON.parse(texts.get(getKey(name)) ?? '');
      savedEntries.set(getKey(name), value);
      return [name, value];
    });
    return Object.fromEntries(values);
  }

  async function loadMonths(months: readonly string[]): Promise<MonthPartitions> {
    const partitions = await readEntries(months, getMonthKey);
    if (!Object.values(partitions).every(isPartition)) {
      throw new Error(`A cached partition in [${months.join(', ')}] is malformed`);
    }
    return partitions as MonthPartitions;
  }

  /** Reads everything except the transactions. */
  async function loadIndex(userId: string): Promise<CacheState> {
    await lastWrite;
    const text = await storage.getItem(INDEX_KEY);
    if (text === null) return EMPTY_CACHE;
    const index = indexSchema.parse(JSON.parse(text));
    if (index.userId !== userId) throw new Error('The cache belongs to another userId');
    const { snapshot } = await readEntries(['snapshot'], () => SNAPSHOT_KEY);
    if (!isSnapshot(snapshot)) throw new Error('The cached snapshot is malformed');
    return {
      ...EMPTY_CACHE,
      cursor: index.cursor,
      lastSyncedAt: index.lastSyncedAt,
      historyStartDate: index.historyStartDate,
      snapshot,
      unloadedMonths: index.months,
      responses: await readEntries(index.responses, getResponseKey),
    };
  }

  async function writeChanges(userId: string, cache: CacheState): Promise<void> {
    const entries = listEntries(cache);
    const changedEntries = [...entries].filter(([key, value]) => savedEntries.get(key) !== value);
    await writeTexts(changedEntries.map(([key, value]) => [key, JSON.stringify(value)]));
    changedEntries.forEach(([key, value]) => savedEntries.set(key, value));

    // The cursor is saved after the data that it covers; repeating a page is harmless.
    const index: z.infer<typeof indexSchema> = {
      version: FORMAT_VERSION,
      userId,
      cursor: cache.cursor,
      lastSyncedAt: cache.lastSyncedAt,
      historyStartDate: cache.historyStartDate,
      months: [...Object.keys(cache.months), ...cache.unloadedMonths].sort(),
      responses: Object.keys(cache.responses),
    };
    await storage.setItem(INDEX_KEY, JSON.stringify(index));

    const liveKeys = new Set([...entries.keys(), ...cache.unloadedMonths.map(getMonthKey)]);
    const staleKeys = [...savedEntries.keys()].filter((key) => !liveKeys.has(key));
    staleKeys.forEach((key) => savedEntries.delete(key));
    await removeTexts(staleKeys);
  }

  async function removeAllEntries(): Promise<void> {
    savedEntries.clear();
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    loadIndex,
    loadMonths,
    save: (userId: string, cache: CacheState) => enqueueWrite(() => writeChanges(userId, cache)),
    erase: () => enqueueWrite(removeAllEntries),
  };
}

export type CacheStorage = ReturnType<typeof createCacheStorage>;
