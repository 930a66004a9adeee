import { View } from 'react-native';

import { Skeleton } from '@/shared/components/skeleton';

export function OfferSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3">
        <View className="h-48 rounded-card bg-divider" />
        <View className="h-36 rounded-card bg-divider" />
        <View className="h-36 rounded-card bg-divider" />
      </View>
    </Skeleton>
  );
}
