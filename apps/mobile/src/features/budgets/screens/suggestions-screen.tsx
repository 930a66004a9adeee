import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/ledger/components/submit-button';
import { useMonthParam } from '@/ledger/use-month-param';
import { useServerAction } from '@/ledger/use-server-action';
import { AppText } from '@/shared/components/app-text';
import { ErrorState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { ListSkeleton } from '@/shared/components/skeleton';
import { showSuccessToast } from '@/shared/components/toast';
import { formatDate } from '@/shared/i18n/date-format';
import { formatYen } from '@/shared/lib/money';
import { goBack } from '@/shared/lib/navigation';

import { HouseholdSection } from '../components/household-section';
import { SuggestionList } from '../components/suggestion-list';
import { useSetLimits, useSuggestions } from '../lib/use-budget-requests';

export function SuggestionsScreen() {
  const { t } = useTranslation();
  const [month] = useMonthParam();
  const { data: suggestions, error, isFetching, refetch } = useSuggestions();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const setLimits = useSetLimits(month);
  const action = useServerAction();
  const limits = (suggestions ?? [])
    .filter(({ categoryId }) => !skippedIds.includes(categoryId))
    .map(({ categoryId, suggestedJpy }) => ({ categoryId, limitJpy: suggestedJpy }));
  const totalJpy = limits.reduce((total, { limitJpy }) => total + limitJpy, 0);
  const adoptSuggestions = async () => {
    if (!(await action.run(() => setLimits(limits)))) return;
    showSuccessToast(t('budgets.adopted'));
    goBack();
  };
  const hasSuggestions = suggestions !== undefined && suggestions.length > 0;
  const footer = hasSuggestions && (
    <SubmitButton
      action={action}
      label={t('budgets.adopt')}
      isDisabled={limits.length === 0 || (isFetching && !action.isPending)}
      onPress={adoptSuggestions}
    />
  );
  return (
    <Screen title={t('budgets.suggestionsTitle')} footer={footer}>
      <HouseholdSection />
      {error !== undefined && <ErrorState error={error} onRetry={refetch} />}
      {!hasSuggestions && isFetching && <ListSkeleton />}
      {hasSuggestions && (
        <>
          <SectionHeader
            title={t('budgets.fromMonth', { month: formatDate(month, 'monthTitle') })}
            right={<AppText variant="section">{formatYen(totalJpy)}</AppText>}
          />
          <SuggestionList
            month={month}
            suggestions={suggestions}
            skippedIds={skippedIds}
            onChange={setSkippedIds}
          />
        </>
      )}
    </Screen>
  );
}
