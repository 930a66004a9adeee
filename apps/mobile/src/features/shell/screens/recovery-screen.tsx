import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen left={null}>
      <EmptyState
        icon={TriangleAlert}
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
