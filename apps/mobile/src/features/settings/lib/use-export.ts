import { useAppDispatch, useAppSelector, useHttpClient } from '@/ledger/hooks';
import { selectToday } from '@/ledger/status-slice';
import { syncLedger } from '@/ledger/sync/sync-ledger';
import { useServerAction } from '@/ledger/use-server-action';
import { useGateways } from '@/shared/gateways/gateways';

/** Ten years of records take longer on a slow connection than the client's default allows. */
const EXPORT_TIMEOUT_MS = 120_000;

const EXPORTS = {
  csv: { url: '/exports/transactions.csv', mimeType: 'text/csv' },
  json: { url: '/exports/records.json', mimeType: 'application/json' },
};

export type ExportFormat = keyof typeof EXPORTS;

export function useExport(format: ExportFormat) {
  const dispatch = useAppDispatch();
  const http = useHttpClient();
  const today = useAppSelector(selectToday);
  const { fileSharing } = useGateways();
  const action = useServerAction();

  async function shareExport(): Promise<void> {
    const { url, mimeType } = EXPORTS[format];
    // Uploading the outbox first puts the newest entries in the file.
    await dispatch(syncLedger());
    // Decoding the response as text would drop the byte order mark that Excel needs.
    const { data } = await http.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    });
    const name = `tsuzuri-${today}.${format}`;
    await fileSharing.shareFile({ name, mimeType, bytes: new Uint8Array(data) });
  }

  return { action, startExport: () => action.run(shareExport) };
}
