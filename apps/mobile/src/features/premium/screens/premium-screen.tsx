import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import type { Snapshot } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { CloseButton } from '@/shared/components/header';
import { Screen } from '@/shared/components/screen';
import { TextButton } from '@/shared/components/text-button';
import { showErrorToast } from '@/shared/components/toast';
import { formatDate } from '@/shared/i18n/date-format';

import { BenefitList } from '../components/benefit-list';
import { CheckoutActions } from '../components/checkout-actions';
import { PlanComparison } from '../components/plan-comparison';
import { PremiumCard } from '../components/premium-card';
import { useStoreStatus } from '../lib/use-store-status';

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
  const { status, reloadStatus } = useStoreStatus();
  const store = typeof status === 'object' && status.isAvailable ? status : null;

  function renderFooter() {
    if (user.plan === 'free') {
      return <CheckoutActions status={status} reloadStatus={reloadStatus} />;
    }
    if (!isSubscribed || !store) return null;
    const openStoreSettings = () => openURL(store.managementUrl).catch(showErrorToast);
    return <Button variant="secondary" label={t('premium.manage')} onPress={openStoreSettings} />;
  }

  const footer = renderFooter();
  return (
    <Screen left={<CloseButton />} footer={footer}>
      <PremiumCard title={t('premium.title')} subtitle={subtitle} />
      <SubscriptionNotice user={user} subscription={subscription} />
      {user.plan === 'premium' ? <BenefitList /> : <PlanComparison />}
      {store && footer && <SubscriptionTerms />}
    </Screen>
  );
}
