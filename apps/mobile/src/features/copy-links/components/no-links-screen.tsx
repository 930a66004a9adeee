import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

export function NoLinksScreen({ reason }: { reason: 'empty' | 'unavailable' }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('copyLinks.title')}>
      <EmptyState
        icon={Unlink}
        title={t(`copyLinks.${reason}Title`)}
        message={t('copyLinks.addInstead')}
        action={{ label: t('accounts.options.browse'), onPress: () => router.replace('/link') }}
      />
    </Screen>
  );
}
