import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCachedQuery } from '@/ledger/use-cached-query';
import { useServerAction } from '@/ledger/use-server-action';
import {
  type ContributionResponse,
  useDeleteGoalContributionMutation,
  useListGoalContributionsQuery,
} from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { ConfirmSheet } from '@/shared/components/confirm-sheet';
import { ErrorState } from '@/shared/components/empty-state';
import { IconButton } from '@/shared/components/icon-button';
import { SectionHeader } from '@/shared/components/section-header';
import { ListSkeleton } from '@/shared/components/skeleton';
import { formatDate } from '@/shared/i18n/date-format';
import { formatSignedYen, formatYen } from '@/shared/lib/money';

function describeContribution({ date, amountJpy }: ContributionResponse): string {
  return `${formatDate(date, 'date')} ${formatYen(amountJpy)}`;
}

interface DeletionSheetProps {
  goalId: string;
  contribution: ContributionResponse;
  onClose: () => void;
}

function DeletionSheet({ goalId, contribution, onClose }: DeletionSheetProps) {
  const { t } = useTranslation();
  const [deleteContribution] = useDeleteGoalContributionMutation();
  const action = useServerAction();
  const confirmDeletion = async () => {
    const request = () => deleteContribution({ goalId, contributionId: contribution.id }).unwrap();
    if (await action.run(request)) onClose();
  };
  return (
    <ConfirmSheet
      isDestructive
      title={t('goals.deleteContributionTitle')}
      message={describeContribution(contribution)}
      confirmLabel={t('common.delete')}
      isLoading={action.isPending}
      errorMessage={action.errorMessage}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}

export function ContributionList({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<ContributionResponse | null>(null);
  const { data, error, refetch } = useCachedQuery(
    `goal-contributions-${goalId}`,
    useListGoalContributionsQuery({ goalId }),
    { refetchesOnLedgerChange: true },
  );
  return (
    <View>
      <SectionHeader title={t('goals.contributions')} />
      {!data &&
        (error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={3} />)}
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
        <DeletionSheet goalId={goalId} contribution={selected} onClose={() => setSelected(null)} />
      )}
    </View>
  );
}
