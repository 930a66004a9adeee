import { AppText, type TextTone } from './app-text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: TextTone;
  accessibilityLabel?: string;
}

export function TextButton({ label, onPress, tone, accessibilityLabel }: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <AppText variant="labelStrong" tone={tone ?? 'primary'}>
        {label}
      </AppText>
    </Touchable>
  );
}
