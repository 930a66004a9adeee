import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteSheet } from '@/ledger/components/delete-sheet';
import { useCachedQuery } from '@/ledger/use-cached-query';
import {
  type ContributionResponse,
  useDeleteGoalContributionMutation,
  useListGoalContributionsQuery,
} from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { IconButton } from '@/shared/components/icon-button';
import { InlineError } from '@/shared/components/inline-error';
import { SectionHeader } from '@/shared/components/section-header';
import { ListSkeleton } from '@/shared/components/skeleton';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen, formatYen } from '@/shared/lib/money';

function describeContribution({ date, amountJpy }: ContributionResponse): string {
  return `${formatDate(date, 'date')} ${formatYen(amountJpy)}`;
}

export function ContributionList({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<ContributionResponse | null>(null);
  const [deleteContribution] = useDeleteGoalContributionMutation();
  const { data, error, refetch } = useCachedQuery(
    `goal-contributions-${goalId}`,
    useListGoalContributionsQuery({ goalId }),
    { refetchesOnLedgerChange: true },
  );
  return (
    <View>
      <SectionHeader title={t('goals.contributions')} />
      {!data &&
        (error ? (
          <InlineError message={t('goals.contributionsFailed')} onRetry={refetch} />
        ) : (
          <ListSkeleton rowCount={3} />
        ))}
      {data?.length === 0 && (
        <AppText variant="label" tone="secondary">
          {t('goals.noContributions')}
        </AppText>
      )}
      {data?.map((contribution) => (
        <View
          key={contribution.id}
          className="min-h-[52px] flex-row items-center gap-2 border-b border-divider"
        >
          <AppText className="flex-1">{formatDate(contribution.date, 'date')}</AppText>
          <AppText variant="bodyStrong" tone="success">
            {formatSignedYen(contribution.amountJpy)}
          </AppText>
          <View className="-mr-3">
            <IconButton
              icon={Trash}
              size={18}
              color="secondary"
              label={t('goals.deleteContribution', {
                description: describeContribution(contribution),
              })}
              onPress={() => setSelected(contribution)}
            />
          </View>
        </View>
      ))}
      {selected && (
        <DeleteSheet
          title={t('goals.deleteContributionTitle')}
          message={describeContribution(selected)}
          successMessage={t('goals.contributionDeleted')}
          sendRequest={() => deleteContribution({ goalId, contributionId: selected.id }).unwrap()}
          onClose={() => setSelected(null)}
        />
      )}
    </View>
  );
}
