import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectUnsentCount } from '@/ledger/outbox/outbox-slice';
import { Banner } from '@/shared/components/banner';
import { Screen } from '@/shared/components/screen';
import { ScreenHero } from '@/shared/components/screen-hero';
import { SecurityNote } from '@/shared/components/security-note';

import { ExportFormatCard } from '../components/export-format-card';
import { type ExportFormat, useExport } from '../lib/use-export';

const FORMATS: ExportFormat[] = ['csv', 'json'];

export function ExportScreen() {
  const { t } = useTranslation();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('csv');
  const unsentCount = useAppSelector(selectUnsentCount);
  const { action, startExport } = useExport(selectedFormat);
  return (
    <Screen
      title={t('settings.export.title')}
      footer={
        <SubmitButton label={t('settings.export.submit')} action={action} onPress={startExport} />
      }
    >
      <ScreenHero
        icon={Download}
        title={t('settings.export.heading')}
        message={t('settings.export.introduction')}
      />
      <View className="gap-3">
        {unsentCount > 0 && (
          <Banner tone="warning" message={t('settings.export.unsent', { count: unsentCount })} />
        )}
        {FORMATS.map((format) => (
          <ExportFormatCard
            key={format}
            format={format}
            isSelected={format === selectedFormat}
            onSelect={() => setSelectedFormat(format)}
          />
        ))}
        <SecurityNote messages={[t('settings.export.securityNote')]} />
      </View>
    </Screen>
  );
}
