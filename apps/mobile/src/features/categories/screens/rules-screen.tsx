import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { useCachedQuery } from '@/ledger/use-cached-query';
import { useListRulesQuery } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/empty-state';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';
import { openTab } from '@/shared/lib/navigation';

import { RuleList } from '../components/rule-list';
import { selectUncategorizedCount } from '../lib/payee-groups';

export function RulesScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery('rules', useListRulesQuery(), { refetchesOnLedgerChange: true });
  const hasUncategorizedRows = useAppSelector(selectUncategorizedCount) > 0;
  const rules = query.data;
  const title = t('categories.rules.title');
  if (!rules) {
    return (
      <Screen title={title}>
        <QueryFallback error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  if (rules.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={WandSparkles}
          title={t('categories.rules.empty')}
          message={t('categories.rules.emptyMessage')}
          action={
            hasUncategorizedRows
              ? { label: t('categories.queue.title'), onPress: () => router.push('/uncategorized') }
              : {
                  label: t('categories.rules.viewRows'),
                  onPress: () => openTab('/transactions'),
                }
          }
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} title={title}>
      <RuleList rules={rules} />
    </Screen>
  );
}
