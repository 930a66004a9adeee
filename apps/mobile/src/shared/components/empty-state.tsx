import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError } from '@/shared/api/api-error';
import { getErrorMessage } from '@/shared/api/error-message';
import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { IconTile } from './icon-tile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-12">
      <IconTile icon={icon} color={colors.primary} size={64} />
      <AppText variant="section" className="mt-3 text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="label" tone="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {action && (
        <View className="mt-4">
          <Button variant="secondary" {...action} />
        </View>
      )}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = toApiError(error).code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CloudAlert}
      title={t('common.loadFailed')}
      message={isOffline ? t('common.loadsWhenOnline') : getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
