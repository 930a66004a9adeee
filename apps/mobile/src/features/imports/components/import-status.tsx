import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api/error-message';
import type { ImportResponse } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import type { StatusTone } from '@/shared/components/badge';
import { IconTile } from '@/shared/components/icon-tile';
import { ProgressBar } from '@/shared/components/progress-bar';
import { formatDate } from '@/shared/i18n/date-format';
import { formatDigits } from '@/shared/lib/money';
import { useTheme } from '@/shared/theme/theme';

import { toCountOptions } from '../lib/labels';

// The rest of the bar stands for the transfers and balances that follow the last row.
const ROW_SHARE_OF_PROGRESS = 0.9;

interface HeadlineProps {
  icon: LucideIcon;
  tone: StatusTone;
  title: string;
  message?: string;
  children?: ReactNode;
}

function Headline({ icon, tone, title, message, children }: HeadlineProps) {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-1.5 pb-6 pt-4">
      <IconTile icon={icon} color={colors[tone]} size={64} />
      <AppText role="heading" aria-live="polite" variant="amount" className="mt-2 text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="label" tone="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

function Progress({ record: { processedCount, newCount } }: { record: ImportResponse }) {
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
      const title = record.newCount
        ? t('imports.completed', toCountOptions(record.newCount))
        : t('imports.completedBalance');
      const message = formatDate(record.createdAt, 'dayAndTime');
      return <Headline icon={Check} tone="success" title={title} message={message} />;
    }
    case 'undone': {
      const { keptCount } = record;
      const message = keptCount ? t('imports.keptRows', toCountOptions(keptCount)) : undefined;
      return (
        <Headline icon={Undo2} tone="secondary" title={t('imports.undone')} message={message} />
      );
    }
    case 'failed': {
      const cause = getErrorMessage({ code: record.errorCode, details: {} });
      const message = `${t('imports.failedHint')}\n${cause}`;
      return (
        <Headline icon={CircleAlert} tone="danger" title={t('imports.failed')} message={message} />
      );
    }
    default:
      return (
        <Headline
          icon={FileDown}
          tone="primary"
          title={t('imports.running')}
          message={t('imports.runningHint')}
        >
          <Progress record={record} />
        </Headline>
      );
  }
}
