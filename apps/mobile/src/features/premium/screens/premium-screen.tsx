import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import type { Snapshot } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { CloseButton } from '@/shared/components/header';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';
import { formatDate } from '@/shared/i18n/date-format';

import { CheckoutActions, ManageSubscriptionButton } from '../components/checkout-actions';
import { PlanComparison } from '../components/plan-comparison';
import { PremiumCard } from '../components/premium-card';

function SubscriptionNotice({ user, subscription }: Pick<Snapshot, 'user' | 'subscription'>) {
  const { t } = useTranslation();
  if (subscription?.status === 'grace') {
    const message = t('premium.grace', { date: formatDate(subscription.expiresAt, 'shortDay') });
    return <Banner tone="warning" message={message} className="mt-3" />;
  }
  if (subscription?.status === 'expired' && user.plan === 'free') {
    return (
      <Banner tone="secondary" icon={History} message={t('premium.expired')} className="mt-3" />
    );
  }
  return null;
}

function SubscriptionTerms() {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="meta" tone="secondary" className="mt-3 text-center">
        {t('premium.renewalTerms')}
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        {(['terms', 'privacy'] as const).map((page) => (
          <TextButton
            key={page}
            tone="secondary"
            label={t(`premium.legal.${page}`)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </View>
    </>
  );
}

export function PremiumScreen() {
  const { t } = useTranslation();
  const { user, subscription } = useAppSelector(selectSnapshot);
  const isSubscribed = subscription !== null && subscription.status !== 'expired';
  // A plan that staff granted has an end but no subscription.
  const endsAt = isSubscribed ? subscription.expiresAt : user.premiumUntil;
  const subtitle =
    user.plan === 'premium' && endsAt
      ? t('premium.activeUntil', { date: formatDate(endsAt, 'date') })
      : t('premium.tagline');
  const footer = isSubscribed ? (
    <ManageSubscriptionButton />
  ) : (
    user.plan === 'free' && <CheckoutActions />
  );
  return (
    <Screen left={<CloseButton />} footer={footer}>
      <PremiumCard title={t('premium.title')} subtitle={subtitle} />
      <SubscriptionNotice user={user} subscription={subscription} />
      <PlanComparison />
      {footer && <SubscriptionTerms />}
    </Screen>
  );
}
