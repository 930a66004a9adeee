import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/shared/components/app-text';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { ProgressBar } from '@/shared/components/progress-bar';
import { Screen } from '@/shared/components/screen';
import { toCountOptions } from '@/shared/i18n/count-options';
import { goBack } from '@/shared/lib/navigation';

import type { PayeeQueueState } from '../lib/use-payee-queue';
import { ChoiceGrid } from './choice-grid';
import { PayeeCard } from './payee-card';

function QueueProgress({ queue: { index, groupCount } }: { queue: PayeeQueueState }) {
  const { t } = useTranslation();
  const position = Math.min(index + 1, groupCount);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar label={t('categories.queue.progress')} progress={index / groupCount} />
      </View>
      <AppText variant="metaStrong" tone="secondary">
        {t('categories.queue.position', { position, total: groupCount })}
      </AppText>
    </View>
  );
}

function QueueButtons({ queue }: { queue: PayeeQueueState }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Button
          variant="plain"
          label={t('categories.queue.previous')}
          isDisabled={queue.index === 0}
          onPress={queue.showPrevious}
        />
      </View>
      <View className="flex-1">
        {queue.group ? (
          <Button variant="secondary" label={t('categories.queue.skip')} onPress={queue.showNext} />
        ) : (
          <Button label={t('common.done')} onPress={goBack} />
        )}
      </View>
    </View>
  );
}

function QueueSummary({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const outcome = rowCount > 0 ? 'finished' : 'skipped';
  return (
    <EmptyState
      icon={CircleCheckBig}
      title={t(`categories.queue.${outcome}`, toCountOptions(rowCount))}
      message={t(`categories.queue.${outcome}Message`)}
    />
  );
}

/** Only the categories scroll, so the payee is visible when one is chosen. */
export function PayeeQueue({ queue }: { queue: PayeeQueueState }) {
  const { t } = useTranslation();
  const { group } = queue;
  return (
    <Screen
      isScrollable={false}
      title={t('categories.queue.title')}
      footer={<QueueButtons queue={queue} />}
    >
      <View className="grow gap-3 px-5 pb-3">
        <QueueProgress queue={queue} />
        {group ? (
          <Animated.View key={queue.index} entering={FadeIn.duration(200)} style={{ flexGrow: 1 }}>
            <PayeeCard group={group} />
          </Animated.View>
        ) : (
          <QueueSummary rowCount={queue.categorizedRowCount} />
        )}
      </View>
      {group && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="shrink grow-0"
          contentContainerClassName="px-5"
        >
          <ChoiceGrid
            isInflow={group.totalJpy > 0}
            choice={queue.choice}
            onChoose={queue.saveChoice}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
