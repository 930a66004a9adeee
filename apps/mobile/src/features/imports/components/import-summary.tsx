import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportResponse } from '@/shared/api/generated';
import { AppText, MAX_CELL_FONT_SCALE, type TextTone } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { formatDigits, formatSignedYen } from '@/shared/lib/money';

import { formatPeriod, getFormatLabel } from '../lib/labels';
import { FormatIcon } from './format-icon';

function RowCount({ label, count, tone }: { label: string; count: number; tone: TextTone }) {
  return (
    <View accessible aria-label={`${label} ${formatDigits(count)}`} className="flex-1 items-center">
      <AppText
        variant="amount"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        tone={count ? tone : 'secondary'}
      >
        {formatDigits(count)}
      </AppText>
      <AppText
        variant="meta"
        tone="secondary"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        className="text-center"
      >
        {label}
      </AppText>
    </View>
  );
}

function AmountLine({
  label,
  amountJpy,
  isTotal,
}: {
  label: string;
  amountJpy: number;
  isTotal?: true;
}) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant={isTotal ? 'labelStrong' : 'label'} tone={isTotal ? 'text' : 'secondary'}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'section' : 'bodyStrong'}
        tone={amountJpy > 0 ? 'success' : 'text'}
      >
        {formatSignedYen(amountJpy)}
      </AppText>
    </View>
  );
}

/** The file's format and period, its row counts, and the sum of the new rows. */
export function ImportSummary({ record }: { record: ImportResponse }) {
  const { t } = useTranslation();
  const { inflowJpy, outflowJpy } = record;
  const wasWritten = record.status === 'completed' || record.status === 'undone';
  const newLabel = t(wasWritten ? 'imports.addedRows' : 'imports.newRows');
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <FormatIcon record={record} />
        <View className="flex-1 gap-0.5">
          <AppText variant="section">{getFormatLabel(record)}</AppText>
          <AppText variant="meta" tone="secondary" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {formatPeriod(record)}
          </AppText>
        </View>
      </View>
      <View className="flex-row border-t border-divider pt-3">
        <RowCount label={newLabel} count={record.newCount} tone="text" />
        <RowCount label={t('imports.duplicateRows')} count={record.duplicateCount} tone="text" />
        <RowCount
          label={t('imports.unreadableRows')}
          count={record.unreadableCount}
          tone="warning"
        />
      </View>
      {record.newCount > 0 && (
        <View className="gap-1.5 border-t border-divider pt-3">
          {inflowJpy !== 0 && outflowJpy !== 0 && (
            <>
              <AmountLine label={t('imports.inflow')} amountJpy={inflowJpy} />
              <AmountLine label={t('imports.outflow')} amountJpy={outflowJpy} />
            </>
          )}
          <AmountLine isTotal label={t('imports.sum')} amountJpy={inflowJpy + outflowJpy} />
        </View>
      )}
    </Card>
  );
}
