import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

export function SectionHeader({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <View className="mt-3 min-h-11 flex-row items-center justify-between gap-3">
      <AppText role="heading" variant="section" className="shrink">
        {title}
      </AppText>
      {right}
    </View>
  );
}
