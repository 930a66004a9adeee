import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { InstitutionAvatar } from '@/features/accounts/components/institution-avatar';
import { listConnectionAccounts } from '@/features/accounts/lib/account-selectors';
import { SubmitButton } from '@/ledger/components/submit-button';
import { useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectIsPremium } from '@/ledger/selectors/snapshot';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { CheckRow } from '@/shared/components/check-row';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';
import { goBack } from '@/shared/lib/navigation';

import { FREE_CONNECTION_LIMIT } from '../lib/plan-limits';
import { useConnectionChoice } from '../lib/use-connection-choice';

export function ConnectionChoiceScreen() {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const accounts = useAppSelector(selectAccounts);
  const { connections, selectedIds, setSelected, saveChoice, action } = useConnectionChoice();
  const disabledConnections = connections.filter(({ status }) => status === 'disabled');
  const title = t('premium.choice.title');

  if (isPremium || disabledConnections.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CircleCheck}
          title={t('premium.choice.nothingPaused')}
          message={t('premium.choice.nothingPausedMessage')}
          action={{ label: t('common.close'), onPress: goBack }}
        />
      </Screen>
    );
  }

  // Disabled connections come first; otherwise ten checked rows would fill the screen.
  const orderedConnections = [
    ...disabledConnections,
    ...connections.filter(({ status }) => status !== 'disabled'),
  ];
  const counts = { count: selectedIds.length, limit: FREE_CONNECTION_LIMIT };
  const isOverLimit = counts.count > counts.limit;
  return (
    <Screen
      title={title}
      footer={
        <>
          <AppText
            aria-live="polite"
            variant="labelStrong"
            tone={isOverLimit ? 'danger' : 'secondary'}
            className="text-center"
          >
            {isOverLimit
              ? t('premium.choice.overLimit', { surplus: counts.count - counts.limit })
              : t('premium.choice.selected', counts)}
          </AppText>
          <SubmitButton
            label={t('premium.choice.save')}
            action={action}
            isDisabled={isOverLimit || counts.count === 0}
            onPress={saveChoice}
          />
        </>
      }
    >
      <Card className="mb-2 mt-1 items-start gap-1 pb-1">
        <AppText variant="bodyStrong">{t('premium.choice.heading', counts)}</AppText>
        <AppText variant="label" tone="secondary">
          {t('premium.choice.explanation')}
        </AppText>
        <TextButton label={t('premium.choice.keepAll')} onPress={() => router.push('/premium')} />
      </Card>
      {orderedConnections.map(({ id, institutionId, institutionName }, index) => {
        const accountNames = listConnectionAccounts(accounts, id).map(({ name }) => name);
        return (
          <CheckRow
            key={id}
            title={institutionName}
            subtitle={accountNames.join(t('common.separator')) || undefined}
            leading={<InstitutionAvatar institutionId={institutionId} name={institutionName} />}
            isChecked={selectedIds.includes(id)}
            onChange={(isChecked) => setSelected(id, isChecked)}
            isLast={index === connections.length - 1}
          />
        );
      })}
    </Screen>
  );
}
