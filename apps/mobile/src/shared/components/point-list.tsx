import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { Card } from './card';

export interface Point {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** A card of facts that the user should know before the screen's action. */
export function PointList({ points }: { points: Point[] }) {
  const { colors } = useTheme();
  return (
    <Card className="gap-4">
      {points.map(({ icon: Icon, title, description }) => (
        <View key={title} accessible className="flex-row items-center gap-3">
          <Icon size={20} color={colors.secondary} />
          <View className="flex-1 gap-0.5">
            <AppText variant="labelStrong">{title}</AppText>
            <AppText variant="meta" tone="secondary">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
