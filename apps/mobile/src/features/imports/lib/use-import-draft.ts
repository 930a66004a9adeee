import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHttpClient } from '@/ledger/hooks';
import { useServerAction } from '@/ledger/use-server-action';
import {
  type ImportPreviewResponse,
  useMapImportAccountsMutation,
  useStartImportMutation,
} from '@/shared/api/generated';
import { showErrorToast } from '@/shared/components/toast';
import { useGateways } from '@/shared/gateways/gateways';

import { type UploadOptions, uploadStatement, validateFileSize } from './requests';

interface Draft {
  file: DocumentPickerAsset;
  preview: ImportPreviewResponse;
}

/** The steps before an import starts. `destination` names the account or institution to suggest. */
export function useImportDraft(destination: UploadOptions) {
  const { t } = useTranslation();
  const http = useHttpClient();
  const { createFormFile } = useGateways();
  const action = useServerAction();
  const [mapAccounts] = useMapImportAccountsMutation();
  const [requestStart] = useStartImportMutation();
  const [draft, setDraft] = useState<Draft | null>(null);

  async function loadPreview(file: DocumentPickerAsset, options: UploadOptions): Promise<void> {
    await action.run(async () => {
      validateFileSize(file.size ?? 0);
      // The original file name often contains an account number.
      const localFile = { uri: file.uri, name: 'statement.csv', mimeType: 'text/csv' };
      const preview = await uploadStatement(http, await createFormFile(localFile), options);
      setDraft({ file, preview });
    });
  }

  async function pickFile(): Promise<void> {
    try {
      // No `type` filter, because file providers give CSV files inconsistent MIME types.
      // Without a copy, Android cannot set the upload's Content-Length for a streamed document.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
      if (assets?.[0]) await loadPreview(assets[0], destination);
    } catch {
      showErrorToast(t('imports.pickFailed'));
    }
  }

  async function selectYear(latestYear: number): Promise<void> {
    if (!draft) return;
    const accountId = draft.preview.accounts[0]?.accountId;
    await loadPreview(draft.file, { ...destination, accountId, latestYear });
  }

  async function selectAccount(sourceIndex: number, accountId: string | null): Promise<void> {
    if (!draft) return;
    const accountIds = draft.preview.accounts.map((account, index) =>
      index === sourceIndex ? accountId : account.accountId,
    );
    await action.run(async () => {
      const request = mapAccounts({ importId: draft.preview.id, accountMapping: { accountIds } });
      setDraft({ ...draft, preview: await request.unwrap() });
    });
  }

  async function startImport(): Promise<void> {
    if (!draft) return;
    const importId = draft.preview.id;
    if (await action.run(() => requestStart({ importId }).unwrap())) {
      router.replace(`/imports/${importId}`);
    }
  }

  const { isPending, errorMessage } = action;
  const preview = draft?.preview;
  return { preview, isPending, errorMessage, pickFile, selectYear, selectAccount, startImport };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
