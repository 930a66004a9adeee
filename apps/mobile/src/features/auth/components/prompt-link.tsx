import { AppText } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';

interface PromptLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

/** `prompt` and `label` as one control, such as "New to Tsuzuri? Sign up". */
export function PromptLink({ prompt, label, onPress }: PromptLinkProps) {
  return (
    <Touchable onPress={() => onPress()} className="min-h-11 justify-center">
      <AppText variant="label" tone="secondary" className="text-center">
        {prompt}{' '}
        <AppText variant="labelStrong" tone="primary">
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}
