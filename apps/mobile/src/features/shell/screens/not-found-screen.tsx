import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('shell.notFoundTitle')}
        action={{ label: t('shell.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
