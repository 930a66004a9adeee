import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAppSelector } from '@/ledger/hooks';
import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { ProgressBar } from '@/shared/components/progress-bar';
import { Screen } from '@/shared/components/screen';
import { ListSkeleton } from '@/shared/components/skeleton';
import { goBack } from '@/shared/lib/navigation';

import { ChoiceGrid } from '../components/choice-grid';
import { PayeeCard } from '../components/payee-card';
import { selectPayeeGroups } from '../lib/payee-groups';
import { useTriage } from '../lib/use-triage';

function Summary({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheckBig}
      title={
        count > 0 ? t('categories.triage.finished', { count }) : t('categories.triage.allSkipped')
      }
      message={t(`categories.triage.${count > 0 ? 'finishedMessage' : 'skippedMessage'}`)}
    />
  );
}

function Triage() {
  const { t } = useTranslation();
  const triage = useTriage(useAppSelector(selectPayeeGroups));
  const { group, index, groupCount } = triage;
  const title = t('categories.triage.title');
  if (groupCount === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CircleCheckBig}
          title={t('categories.triage.empty')}
          message={t('categories.triage.emptyMessage')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      </Screen>
    );
  }
  const footer = (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Button
          variant="plain"
          label={t('categories.triage.previous')}
          isDisabled={index === 0}
          onPress={triage.showPrevious}
        />
      </View>
      <View className="flex-1">
        {group ? (
          <Button
            variant="secondary"
            label={t('categories.triage.skip')}
            onPress={triage.showNext}
          />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )}
      </View>
    </View>
  );
  return (
    <Screen title={title} footer={footer}>
      <View className="mb-3 flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar label={t('categories.triage.progress')} progress={index / groupCount} />
        </View>
        <AppText variant="metaStrong" tone="secondary">
          {t('categories.triage.position', {
            position: Math.min(index + 1, groupCount),
            total: groupCount,
          })}
        </AppText>
      </View>
      {group ? (
        <View className="gap-3">
          <Animated.View key={index} entering={FadeIn.duration(200)}>
            <PayeeCard group={group} />
          </Animated.View>
          <ChoiceGrid
            isInflow={group.totalJpy > 0}
            choice={triage.choice}
            onChoose={triage.saveChoice}
          />
        </View>
      ) : (
        <Summary count={triage.sortedRowCount} />
      )}
    </Screen>
  );
}

export function UncategorizedScreen() {
  const { t } = useTranslation();
  const isLoading = useAppSelector((state) => state.cache.unloadedMonths.length > 0);
  if (!isLoading) return <Triage />;
  return (
    <Screen title={t('categories.triage.title')}>
      <ListSkeleton />
    </Screen>
  );
}
