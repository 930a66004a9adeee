import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/shared/components/chip';

interface NameSuggestionsProps {
  value: string;
  onSelect: (name: string) => void;
}

export function NameSuggestions({ value, onSelect }: NameSuggestionsProps) {
  const { t } = useTranslation();
  const names = Object.values(t('groups.suggestedNames', { returnObjects: true }));
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip key={name} label={name} isSelected={name === value} onPress={() => onSelect(name)} />
      ))}
    </ChipRow>
  );
}
