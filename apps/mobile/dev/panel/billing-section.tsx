import { useState } from 'react';
import { View } from 'react-native';

import { useAppSelector, useHttpClient } from '@/ledger/hooks';
import { selectSnapshot } from '@/ledger/selectors/snapshot';
import { useServerAction } from '@/ledger/use-server-action';
import type { SubscriptionStatus } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { Banner } from '@/shared/components/banner';
import { Chip } from '@/shared/components/chip';
import { SectionHeader } from '@/shared/components/section-header';
import { SegmentedControl } from '@/shared/components/segmented-control';

import {
  getStoreBehavior,
  setStoreBehavior,
  STORE_BEHAVIORS,
  type StoreBehavior,
} from '../stand-ins/billing';

const STATUSES: SubscriptionStatus[] = ['active', 'grace', 'expired'];
const BEHAVIOR_OPTIONS = STORE_BEHAVIORS.map((value) => ({ value, label: value }));

export function BillingSection() {
  const http = useHttpClient();
  const action = useServerAction();
  const { subscription } = useAppSelector(selectSnapshot);
  const [behavior, setBehavior] = useState(getStoreBehavior);
  const selectBehavior = (selectedBehavior: StoreBehavior) => {
    setStoreBehavior(selectedBehavior);
    setBehavior(selectedBehavior);
  };
  return (
    <View className="gap-1">
      <SectionHeader title="Billing" />
      <AppText variant="label" tone="secondary">
        Subscription
      </AppText>
      <View className="flex-row gap-2">
        {STATUSES.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={status}
            isSelected={status === subscription?.status}
            onPress={() => action.run(() => http.put('/dev/billing/state', { status }))}
          />
        ))}
      </View>
      {action.errorMessage && <Banner tone="danger" message={action.errorMessage} />}
      <AppText variant="label" tone="secondary">
        Store at checkout
      </AppText>
      <SegmentedControl options={BEHAVIOR_OPTIONS} value={behavior} onChange={selectBehavior} />
    </View>
  );
}
