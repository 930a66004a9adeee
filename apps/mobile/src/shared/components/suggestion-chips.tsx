import { Chip, ChipRow } from './chip';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  /** The text of the field that the chips fill. */
  value: string;
  onSelect: (text: string) => void;
}

export function SuggestionChips({ suggestions, value, onSelect }: SuggestionChipsProps) {
  return (
    <ChipRow>
      {suggestions.map((text) => (
        <Chip key={text} label={text} isSelected={text === value} onPress={() => onSelect(text)} />
      ))}
    </ChipRow>
  );
}
