import { View } from 'react-native';

import { Skeleton } from '@/shared/components/skeleton';

function FieldShape() {
  return (
    <View className="mb-5 gap-2.5">
      <View className="h-3 w-24 rounded-full bg-divider" />
      <View className="h-[52px] rounded-input bg-divider" />
    </View>
  );
}

/** Has the layout of the credentials form. */
export function LoginSkeleton() {
  return (
    <Skeleton>
      <View className="items-center gap-4 pb-8 pt-3">
        <View className="h-16 w-16 rounded-full bg-divider" />
        <View className="h-4 w-32 rounded-full bg-divider" />
        <View className="h-3 w-56 rounded-full bg-divider" />
      </View>
      <FieldShape />
      <FieldShape />
    </Skeleton>
  );
}
