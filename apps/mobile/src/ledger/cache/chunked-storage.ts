import type { KeyValueStorage } from '../types';

/** Android cannot read a value of over 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;
/** Starts a value that lists the keys of its chunks. No JSON text starts with it. */
const MANIFEST_PREFIX = 'chunks:';

type Entry = [key: string, text: string];

const getChunkKeyPrefix = (key: string) => `${key}:chunk:`;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (/[\ud800-\udbff]/.test(text.charAt(endIndex - 1))) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Stores JSON texts of any length in `storage`. Writes must not overlap. */
export function createChunkedStorage(storage: KeyValueStorage, generateId: () => string) {
  function splitEntry([key, text]: Entry): Entry[] {
    if (text.length <= MAX_CHUNK_LENGTH) return [[key, text]];
    // `multiSet` is not atomic on iOS. With new keys, the chunks of two writes are never joined.
    const keyPrefix = `${getChunkKeyPrefix(key)}${generateId()}:`;
    const chunks = splitText(text).map((chunk, index): Entry => [`${keyPrefix}${index}`, chunk]);
    const manifest = `${MANIFEST_PREFIX}${JSON.stringify(chunks.map(([chunkKey]) => chunkKey))}`;
    return [...chunks, [key, manifest]];
  }

  /** Resolves to null if a chunk is missing. */
  async function resolveManifest(text: string | null): Promise<string | null> {
    if (!text?.startsWith(MANIFEST_PREFIX)) return text;
    const chunkKeys = JSON.parse(text.slice(MANIFEST_PREFIX.length)) as string[];
    const chunksByKey = new Map(await storage.multiGet(chunkKeys));
    const chunks = chunkKeys.map((key) => chunksByKey.get(key));
    return chunks.every(Boolean) ? chunks.join('') : null;
  }

  async function listChunkKeys(keys: readonly string[]): Promise<string[]> {
    const prefixes = keys.map(getChunkKeyPrefix);
    const allKeys = await storage.getAllKeys();
    return allKeys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  }

  return {
    async readTexts(keys: string[]): Promise<Map<string, string | null>> {
      const texts = new Map<string, string | null>();
      if (keys.length === 0) return texts;
      for (const [key, text] of await storage.multiGet(keys)) {
        texts.set(key, await resolveManifest(text));
      }
      return texts;
    },

    async writeTexts(entries: Entry[]): Promise<void> {
      if (entries.length === 0) return;
      const staleChunkKeys = await listChunkKeys(entries.map(([key]) => key));
      await storage.multiSet(entries.flatMap(splitEntry));
      if (staleChunkKeys.length > 0) await storage.multiRemove(staleChunkKeys);
    },

    async removeTexts(keys: string[]): Promise<void> {
      if (keys.length > 0) await storage.multiRemove([...keys, ...(await listChunkKeys(keys))]);
    },
  };
}
