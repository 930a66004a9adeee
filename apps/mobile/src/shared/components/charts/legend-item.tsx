import { View } from 'react-native';

import { AppText } from '../app-text';

export function LegendItem({ label, color }: { label: string; color: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
      <AppText variant="meta" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}
