import { useTranslation } from 'react-i18next';

import type { ImportPreviewResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { FieldRow } from '@/shared/components/field-row';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import { toCountOptions } from '@/shared/i18n/count-options';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen } from '@/shared/lib/money';

function RemainingCount({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <AppText variant="label" tone="secondary" className="py-3 text-center">
      {t('imports.moreRows', toCountOptions(count))}
    </AppText>
  );
}

export function UnreadableRows({ preview }: { preview: ImportPreviewResponse }) {
  const { t } = useTranslation();
  if (preview.unreadableCount === 0) return null;
  return (
    <>
      <SectionHeader title={t('imports.unreadableTitle')} />
      <AppText variant="meta" tone="secondary">
        {t('imports.unreadableHint')}
      </AppText>
      {preview.unreadableRows.map(({ lineNumber, cause }) => (
        <FieldRow
          key={lineNumber}
          label={t('imports.line', { line: lineNumber })}
          value={t(`imports.causes.${cause}`)}
        />
      ))}
      <RemainingCount count={preview.unreadableCount - preview.unreadableRows.length} />
    </>
  );
}

export function SampleRows({ preview }: { preview: ImportPreviewResponse }) {
  const { t } = useTranslation();
  if (preview.newCount === 0) return null;
  return (
    <>
      <SectionHeader title={t('imports.sampleTitle')} />
      {preview.sampleRows.map(({ date, payee, amountJpy }, index) => (
        <ListRow
          key={index}
          title={payee.normalize('NFKC') || t('imports.noPayee')}
          subtitle={formatDate(date, 'fullDay')}
          isLast={index === preview.newCount - 1}
          trailing={
            <AppText variant="bodyStrong" tone={amountJpy > 0 ? 'success' : 'text'}>
              {formatSignedYen(amountJpy)}
            </AppText>
          }
        />
      ))}
      <RemainingCount count={preview.newCount - preview.sampleRows.length} />
    </>
  );
}
