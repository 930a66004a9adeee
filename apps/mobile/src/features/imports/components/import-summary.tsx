import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportResponse } from '@/shared/api/generated';
import { AppText, type TextTone } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { formatDigits, formatSignedYen } from '@/shared/lib/money';

import { formatPeriod, getFormatLabel } from '../lib/labels';
import { FormatIcon } from './format-icon';

function Count({ label, count, tone }: { label: string; count: number; tone: TextTone }) {
  return (
    <View accessible aria-label={`${label} ${formatDigits(count)}`} className="flex-1 items-center">
      <AppText variant="amount" tone={count ? tone : 'secondary'}>
        {formatDigits(count)}
      </AppText>
      <AppText variant="meta" tone="secondary" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

function Sum({ label, amountJpy, isTotal }: { label: string; amountJpy: number; isTotal?: true }) {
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

/** The file's format and period, what became of its rows, and the sum of the new ones. */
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
          <AppText variant="meta" tone="secondary">
            {formatPeriod(record)}
          </AppText>
        </View>
      </View>
      <View className="flex-row border-t border-divider pt-3">
        <Count label={newLabel} count={record.newCount} tone="text" />
        <Count label={t('imports.duplicateRows')} count={record.duplicateCount} tone="text" />
        <Count label={t('imports.unreadableRows')} count={record.unreadableCount} tone="warning" />
      </View>
      {record.newCount > 0 && (
        <View className="gap-1.5 border-t border-divider pt-3">
          {inflowJpy !== 0 && outflowJpy !== 0 && (
            <>
              <Sum label={t('imports.inflow')} amountJpy={inflowJpy} />
              <Sum label={t('imports.outflow')} amountJpy={outflowJpy} />
            </>
          )}
          <Sum isTotal label={t('imports.sum')} amountJpy={inflowJpy + outflowJpy} />
        </View>
      )}
    </Card>
  );
}
