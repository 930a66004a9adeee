import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { ListRow } from '@/shared/components/list-row';
import { formatYen } from '@/shared/lib/money';

interface ShareRowProps {
  title: string;
  icon: ReactNode;
  /** A percentage, or the reason why there is none. */
  share: string;
  amountJpy: number;
  isLast: boolean;
  onPress: () => void;
}

export function ShareRow({ icon, share, amountJpy, ...props }: ShareRowProps) {
  return (
    <ListRow
      {...props}
      leading={icon}
      trailing={
        <View className="max-w-[48%] flex-row flex-wrap items-center justify-end gap-x-3">
          <AppText variant="meta" tone="secondary">
            {share}
          </AppText>
          <AppText variant="bodyStrong" className="min-w-[68px] text-right">
            {formatYen(amountJpy)}
          </AppText>
        </View>
      }
    />
  );
}
