import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api/error-message';
import type { ImportResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { ProgressBar } from '@/shared/components/progress-bar';
import { ScreenHero } from '@/shared/components/screen-hero';
import { toCountOptions } from '@/shared/i18n/count-options';
import { formatDate } from '@/shared/i18n/date-format';
import { formatDigits } from '@/shared/lib/money';

import { isLedgerAppExport } from '../lib/labels';

// The remaining 10% of the bar covers recalculating transfers and balances after the last row.
const ROW_SHARE_OF_PROGRESS = 0.9;

function ImportProgress({ record: { processedCount, newCount } }: { record: ImportResponse }) {
  const { t } = useTranslation();
  const counts = { processed: formatDigits(processedCount), total: formatDigits(newCount) };
  const ratio = Math.min(processedCount / Math.max(newCount, 1), 1);
  return (
    <View className="mt-3 w-full gap-2">
      <ProgressBar label={t('imports.running')} progress={ratio * ROW_SHARE_OF_PROGRESS} />
      <AppText variant="labelStrong" className="text-center">
        {processedCount < newCount ? t('imports.progress', counts) : t('imports.finishing')}
      </AppText>
    </View>
  );
}

export function ImportStatus({ record }: { record: ImportResponse }) {
  const { t } = useTranslation();
  switch (record.status) {
    case 'completed': {
      const update = isLedgerAppExport(record) ? 'completedDetails' : 'completedBalance';
      const title = t(
        `imports.${record.newCount ? 'completed' : update}`,
        toCountOptions(record.newCount),
      );
      const message = formatDate(record.createdAt, 'dayAndTime');
      return <ScreenHero icon={Check} tone="success" title={title} message={message} />;
    }
    case 'undone': {
      const { keptCount } = record;
      const message = keptCount ? t('imports.keptRows', toCountOptions(keptCount)) : undefined;
      return (
        <ScreenHero icon={Undo2} tone="secondary" title={t('imports.undone')} message={message} />
      );
    }
    case 'failed': {
      const cause = getErrorMessage({ code: record.errorCode, details: {} });
      const message = t('imports.failedMessage', { cause });
      return (
        <ScreenHero
          icon={CircleAlert}
          tone="danger"
          title={t('imports.failed')}
          message={message}
        />
      );
    }
    default:
      return (
        <ScreenHero icon={FileDown} title={t('imports.running')} message={t('imports.runningHint')}>
          <ImportProgress record={record} />
        </ScreenHero>
      );
  }
}
