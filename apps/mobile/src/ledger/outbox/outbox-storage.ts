import type { KeyValueStorage } from '../types';
import type { OutboxItem } from './outbox-item';

/** Stored items must open in every later release: add a migration in `parseItem` with a change. */
const FORMAT_VERSION = 1;

const getKeyPrefix = (userId: string) => `outbox:${userId}:`;
const getKey = (userId: string, item: OutboxItem) => `${getKeyPrefix(userId)}${item.sequence}`;

function parseItem(text: string | null): OutboxItem[] {
  try {
    const { version, item } = JSON.parse(text ?? '') as { version: number; item: OutboxItem };
    return version === FORMAT_VERSION ? [item] : [];
  } catch {
    return [];
  }
}

/** One key per item, so a corrupt item affects no other. An unreadable one is never overwritten. */
export function createOutboxStorage(storage: KeyValueStorage) {
  let lastSequence = 0;

  return {
    allocateSequence: (): number => ++lastSequence,

    async load(userId: string): Promise<OutboxItem[]> {
      const prefix = getKeyPrefix(userId);
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length === 0) return [];
      lastSequence = Math.max(lastSequence, ...keys.map((key) => Number(key.slice(prefix.length))));
      const entries = await storage.multiGet(keys);
      return entries
        .flatMap(([, text]) => parseItem(text))
        .sort((left, right) => left.sequence - right.sequence);
    },

    save: (userId: string, item: OutboxItem): Promise<void> =>
      storage.setItem(getKey(userId, item), JSON.stringify({ version: FORMAT_VERSION, item })),

    async remove(userId: string, items: readonly OutboxItem[]): Promise<void> {
      if (items.length > 0) await storage.multiRemove(items.map((item) => getKey(userId, item)));
    },
  };
}

export type OutboxStorage = ReturnType<typeof createOutboxStorage>;
