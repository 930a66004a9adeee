import { randomUUID } from 'node:crypto';

import { MemoryStorage } from '@test/memory-storage';

import { createChunkedStorage } from './chunked-storage';

const LONG_TEXT = JSON.stringify('あ'.repeat(1_200_000));

async function createStorageWith(text) {
  const storage = new MemoryStorage();
  const chunkedStorage = createChunkedStorage(storage, randomUUID);
  await chunkedStorage.writeTexts([['key', text]]);
  const readText = async () => (await chunkedStorage.readTexts(['key'])).get('key');
  return { ...chunkedStorage, storage, readText };
}

it('reads a long text back whole', async () => {
  const { readText } = await createStorageWith(LONG_TEXT);

  expect((await readText()) === LONG_TEXT).toBe(true);
});

it('never splits a surrogate pair', async () => {
  const { storage } = await createStorageWith(JSON.stringify('🍙'.repeat(300_000)));

  const values = [...storage.entries.values()];
  expect(values.map((value) => value.isWellFormed())).toEqual([true, true, true]);
});

it('reads null when a chunk is missing', async () => {
  const { storage, readText } = await createStorageWith(LONG_TEXT);

  storage.entries.delete([...storage.entries.keys()][1]);

  expect(await readText()).toBeNull();
});

it('keeps the previous text when a write stops after its first chunk', async () => {
  const { storage, readText, writeTexts } = await createStorageWith(LONG_TEXT);
  jest.spyOn(storage, 'multiSet').mockImplementation(async ([[key, chunk]]) => {
    storage.entries.set(key, chunk);
    throw new Error('The process was terminated');
  });

  await writeTexts([['key', LONG_TEXT.replaceAll('あ', 'い')]]).catch(() => null);

  expect((await readText()) === LONG_TEXT).toBe(true);
});

it('removes the chunks of a replaced text', async () => {
  const { storage, writeTexts } = await createStorageWith(LONG_TEXT);

  await writeTexts([['key', '[]']]);

  expect([...storage.entries.keys()]).toEqual(['key']);
});

it('removes the chunks of a removed text', async () => {
  const { storage, removeTexts } = await createStorageWith(LONG_TEXT);

  await removeTexts(['key']);

  expect([...storage.entries.keys()]).toEqual([]);
});
