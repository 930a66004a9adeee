import type { AxiosInstance } from 'axios';

import type { ApiError } from '@/shared/api/api-error';
import type { BodyPreviewImport, ImportPreviewResponse } from '@/shared/api/generated';

const MAX_FILE_MEGABYTES = 20;
// Uploading or undoing years of history takes longer than the default timeout.
const LONG_TIMEOUT_MS = 180_000;

export type UploadOptions = Omit<BodyPreviewImport, 'file'>;

/** Throws the server's `statement_too_large` error without uploading the file. */
export function validateFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    const details = { maxMegabytes: MAX_FILE_MEGABYTES };
    throw { status: null, code: 'statement_too_large', details } satisfies ApiError;
  }
}

export async function uploadStatement(
  http: AxiosInstance,
  file: Blob,
  options: UploadOptions,
): Promise<ImportPreviewResponse> {
  const form = new FormData();
  form.append('file', file);
  for (const [name, value] of Object.entries(options)) {
    if (value) form.append(name, String(value));
  }
  const { data } = await http.post<ImportPreviewResponse>('/imports', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: LONG_TIMEOUT_MS,
  });
  return data;
}

export async function undoImport(http: AxiosInstance, importId: string): Promise<void> {
  await http.post(`/imports/${importId}/undo`, undefined, { timeout: LONG_TIMEOUT_MS });
}
