import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccount } from '@/ledger/selectors/accounts';
import type { ImportPreviewResponse } from '@/shared/api/generated';
import { Banner } from '@/shared/components/banner';
import { FieldRow } from '@/shared/components/field-row';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { toCountOptions } from '@/shared/i18n/count-options';
import { formatDate } from '@/shared/i18n/date-format';
import { formatYen } from '@/shared/lib/money';

import { isLedgerAppExport } from '../lib/labels';
import type { ImportDraft } from '../lib/use-import-draft';
import { DestinationFields } from './destination-fields';
import { HiddenRowsBanner } from './hidden-rows-banner';
import { ImportSummary } from './import-summary';
import { SampleRows, UnreadableRows } from './preview-rows';
import { YearRow } from './year-row';

interface PreviewStepProps {
  draft: ImportDraft;
  preview: ImportPreviewResponse;
}

function PrimaryAction({ draft, preview }: PreviewStepProps) {
  const { t } = useTranslation();
  const source = preview.accounts[0];
  const account = useAppSelector((state) => selectAccount(state, source?.accountId ?? null));
  const hasNewerBalance =
    account?.connectionId === null && (source?.balanceDate ?? '') > account.balanceDate;
  if (preview.newCount > 0) {
    const label = t('imports.start', toCountOptions(preview.newCount));
    return <SubmitButton action={draft} label={label} onPress={draft.startImport} />;
  }
  // A ledger app's file also gives its categories and memos to the rows that already exist.
  if (isLedgerAppExport(preview) && preview.duplicateCount > 0) {
    return (
      <SubmitButton action={draft} label={t('imports.applyDetails')} onPress={draft.startImport} />
    );
  }
  return hasNewerBalance ? (
    <SubmitButton action={draft} label={t('imports.updateBalance')} onPress={draft.startImport} />
  ) : (
    <SubmitButton action={draft} label={t('imports.pickAnotherFile')} onPress={draft.pickFile} />
  );
}

export function PreviewStep({ draft, preview }: PreviewStepProps) {
  const { t } = useTranslation();
  const { balanceJpy = null, balanceDate } = preview.accounts[0] ?? {};
  const isAllDuplicate = preview.newCount + preview.unreadableCount === 0;
  return (
    <Screen
      title={t('imports.previewTitle')}
      right={
        <IconButton
          icon={FileUp}
          label={t('imports.pickAnotherFile')}
          isDisabled={draft.isPending}
          onPress={draft.pickFile}
        />
      }
      footer={<PrimaryAction draft={draft} preview={preview} />}
    >
      <ImportSummary record={preview} />
      {isAllDuplicate && (
        <Banner
          tone="success"
          icon={CircleCheck}
          className="mt-3"
          message={t('imports.nothingNew')}
        />
      )}
      <HiddenRowsBanner hiddenCount={preview.hiddenCount} />
      <View className="mt-1">
        <DestinationFields record={preview} onSelect={draft.selectAccount} />
        {balanceJpy !== null && balanceDate && (
          <FieldRow
            label={t('imports.balance', { date: formatDate(balanceDate, 'shortDay') })}
            value={formatYen(balanceJpy)}
          />
        )}
        {preview.isYearInferred && preview.endDate && (
          <YearRow endDate={preview.endDate} onSelect={draft.selectYear} />
        )}
      </View>
      <UnreadableRows preview={preview} />
      <SampleRows preview={preview} />
    </Screen>
  );
}
