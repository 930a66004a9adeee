import { useLocalSearchParams } from 'expo-router';

import { useAppSelector } from '@/ledger/hooks';
import { selectAccount } from '@/ledger/selectors/accounts';

import { PickStep } from '../components/pick-step';
import { PreviewStep } from '../components/preview-step';
import { useImportDraft } from '../lib/use-import-draft';

export function NewImportScreen() {
  const { accountId, institutionId } = useLocalSearchParams<{
    accountId?: string;
    institutionId?: string;
  }>();
  const account = useAppSelector((state) => selectAccount(state, accountId ?? null));
  const draft = useImportDraft({ accountId, institutionId });
  return draft.preview ? (
    <PreviewStep draft={draft} preview={draft.preview} />
  ) : (
    <PickStep draft={draft} account={account} />
  );
}
