import { AppText, type TextTone } from './app-text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: TextTone;
  accessibilityLabel?: string;
}

/** The touch area extends past the layout box, so that the label aligns with adjacent text. */
export function TextButton({ label, onPress, tone, accessibilityLabel }: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="-mx-2.5 min-h-11 min-w-11 items-center justify-center px-2.5"
    >
      <AppText variant="labelStrong" tone={tone ?? 'primary'}>
        {label}
      </AppText>
    </Touchable>
  );
}
