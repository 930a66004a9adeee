import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUnsentCount } from '@/ledger/outbox/outbox-slice';
import { Banner } from '@/shared/components/banner';
import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { useTheme } from '@/shared/theme/theme';

import { type ExportFormat, useExport } from '../lib/use-export';

const FORMAT_OPTIONS = [
  { value: 'csv', icon: FileSpreadsheet },
  { value: 'json', icon: FileBraces },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const unsentCount = useAppSelector(selectUnsentCount);
  const { action, startExport } = useExport(format);
  return (
    <Screen
      title={t('settings.export.title')}
      footer={
        <SubmitButton label={t('settings.export.submit')} action={action} onPress={startExport} />
      }
    >
      <ScreenHero icon={Download} message={t('settings.export.introduction')} />
      {FORMAT_OPTIONS.map(({ value, icon }, index) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === format}
          leading={
            <IconTile icon={icon} color={value === format ? colors.primary : colors.secondary} />
          }
          title={t(`settings.export.${value}`)}
          subtitle={t(`settings.export.${value}Description`)}
          trailing={value === format && <Check size={20} color={colors.primary} />}
          hasChevron={false}
          isLast={index === FORMAT_OPTIONS.length - 1}
          onPress={() => setFormat(value)}
        />
      ))}
      {unsentCount > 0 && (
        <Banner
          className="mt-4"
          tone="warning"
          message={t('settings.export.unsent', { count: unsentCount })}
        />
      )}
    </Screen>
  );
}
