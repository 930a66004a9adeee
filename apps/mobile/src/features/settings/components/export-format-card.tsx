import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/shared/components/badge';
import { RadioCard } from '@/shared/components/radio-card';

import type { ExportFormat } from '../lib/use-export';

const ICONS = { csv: FileSpreadsheet, json: FileBraces };

interface ExportFormatCardProps {
  format: ExportFormat;
  isSelected: boolean;
  onSelect: () => void;
}

export function ExportFormatCard({ format, isSelected, onSelect }: ExportFormatCardProps) {
  const { t } = useTranslation();
  const { title, description, contents } = t(`settings.export.${format}`, { returnObjects: true });
  return (
    <RadioCard
      icon={ICONS[format]}
      title={title}
      subtitle={description}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {Object.values(contents).map((label) => (
          <Badge key={label} tone="secondary" label={label} />
        ))}
      </View>
    </RadioCard>
  );
}
