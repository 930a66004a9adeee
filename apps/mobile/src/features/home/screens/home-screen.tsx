import { router } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';

import { AccountCarousel } from '@/features/accounts/components/account-carousel';
import { RelinkBanner } from '@/features/accounts/components/relink-banner';
import { HomeAssets } from '@/features/analysis/components/home-assets';
import { HomeBudget } from '@/features/budgets/components/home-budget';
import { GroupSwitcher } from '@/features/groups/components/group-switcher';
import { MergeBanner } from '@/features/merges/components/merge-banner';
import { InboxButton } from '@/features/notifications/components/inbox-button';
import { HomeOffer } from '@/features/offers/components/home-offer';
import { DowngradeBanner } from '@/features/premium/components/downgrade-banner';
import { VerifyEmailBanner } from '@/features/settings/components/verify-email-banner';
import { useRefreshControl } from '@/ledger/components/use-refresh-control';
import { useAppDispatch, useAppSelector } from '@/ledger/hooks';
import { selectAccounts } from '@/ledger/selectors/accounts';
import { selectConnections } from '@/ledger/selectors/snapshot';
import { selectMonths } from '@/ledger/selectors/transactions';
import type { RootState } from '@/ledger/store';
import { refetchActiveQueries } from '@/shared/api/base-api';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';

import { EmptyHome } from '../components/empty-home';
import { LatestTransactions } from '../components/latest-transactions';
import { RefusalBanner } from '../components/refusal-banner';

function selectIsLedgerEmpty(state: RootState): boolean {
  return (
    selectConnections(state).length === 0 &&
    Object.keys(selectMonths(state)).length === 0 &&
    selectAccounts(state).every(({ balanceJpy }) => balanceJpy === 0)
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector(selectIsLedgerEmpty);
  const refreshControl = useRefreshControl(() => dispatch(refetchActiveQueries()));
  return (
    <Screen
      left={
        <IconButton icon={Menu} label={t('home.menu')} onPress={() => router.navigate('/menu')} />
      }
      title={<GroupSwitcher />}
      right={<InboxButton />}
      refreshControl={refreshControl}
    >
      {isEmpty ? (
        <EmptyHome />
      ) : (
        <>
          <HomeAssets />
          <RefusalBanner />
          <RelinkBanner />
          <DowngradeBanner />
          <MergeBanner />
          <HomeBudget />
          <AccountCarousel />
          <LatestTransactions />
          <VerifyEmailBanner />
          <HomeOffer />
        </>
      )}
    </Screen>
  );
}
