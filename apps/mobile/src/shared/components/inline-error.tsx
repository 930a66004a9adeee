import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './app-text';
import { TextButton } from './text-button';

interface InlineErrorProps {
  message: string;
  onRetry: () => void;
  minHeight?: number;
}

/** Replaces one section that failed to load, on a screen whose other sections have data. */
export function InlineError({ message, onRetry, minHeight }: InlineErrorProps) {
  const { t } = useTranslation();
  return (
    <View
      className="items-center justify-center rounded-input bg-muted px-4 pt-3"
      style={{ minHeight }}
    >
      <AppText variant="label" tone="secondary" className="text-center">
        {message}
      </AppText>
      <TextButton label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
