import { useEffect, useRef, useState } from 'react';

import { useHttpClient } from '@/ledger/hooks';
import { type ApiError, toApiError } from '@/shared/api/api-error';
import type { ReceiptResponse } from '@/shared/api/generated';
import { useGateways } from '@/shared/gateways/gateways';
import { playSuccessHaptic, playWarningHaptic } from '@/shared/lib/haptics';

import { compressPhoto, type Photo } from './photos';

// Covers the upload and the wait in the server's queue.
const READ_TIMEOUT_MS = 60_000;

const EMPTY_RECEIPT: ReceiptResponse = {
  totalJpy: null,
  date: null,
  merchantName: null,
  isLowConfidence: true,
  suggestedCategoryId: null,
};

type ScanState =
  | { step: 'capture' }
  | { step: 'reading'; photo: Photo; uploadProgress: number }
  | { step: 'review'; photo: Photo; receipt: ReceiptResponse; error?: ApiError };

export function useReceiptScan() {
  const http = useHttpClient();
  const { createFormFile } = useGateways();
  const [state, setState] = useState<ScanState>({ step: 'capture' });
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function uploadPhoto(photo: Photo, signal: AbortSignal): Promise<ReceiptResponse> {
    const file = await compressPhoto(photo);
    const body = new FormData();
    body.append('file', await createFormFile(file));
    const { data } = await http.post<ReceiptResponse>('/receipts/read', body, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: READ_TIMEOUT_MS,
      signal,
      // Axios throttles these events, so the last one can arrive after the response.
      onUploadProgress: ({ progress = 0 }) =>
        setState((current) =>
          current.step === 'reading' ? { ...current, uploadProgress: progress } : current,
        ),
    });
    return data;
  }

  async function readPhoto(photo: Photo): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    setState({ step: 'reading', photo, uploadProgress: 0 });
    const result = await uploadPhoto(photo, signal).then(
      (receipt) => ({ receipt }),
      (error: unknown) => ({ receipt: EMPTY_RECEIPT, error: toApiError(error) }),
    );
    if (signal.aborted) return;
    if (result.receipt.isLowConfidence) playWarningHaptic();
    else playSuccessHaptic();
    setState({ step: 'review', photo, ...result });
  }

  function returnToCapture(): void {
    controller.current?.abort();
    setState({ step: 'capture' });
  }

  return { state, readPhoto, returnToCapture };
}
