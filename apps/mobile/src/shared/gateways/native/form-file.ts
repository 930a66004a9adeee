import type { CreateFormFile } from '../form-file';

/** React Native's XMLHttpRequest streams a `{ uri, name, type }` part from disk. */
export const createNativeFormFile: CreateFormFile = async ({ uri, name, mimeType }) =>
  ({ uri, name, type: mimeType }) as unknown as Blob;
