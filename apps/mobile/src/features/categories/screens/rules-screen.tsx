import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '@/ledger/use-cached-query';
import { useListRulesQuery } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/empty-state';
import { QueryFallback } from '@/shared/components/query-fallback';
import { Screen } from '@/shared/components/screen';

import { RuleList } from '../components/rule-list';

export function RulesScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery('rules', useListRulesQuery(), { refetchesOnLedgerChange: true });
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
          action={{
            label: t('categories.triage.title'),
            onPress: () => router.push('/uncategorized'),
          }}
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
