import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';

export const TINT_CLASSES = {
  secondary: 'bg-muted',
  primary: 'bg-primaryTint',
  success: 'bg-successTint',
  warning: 'bg-warningTint',
  danger: 'bg-dangerTint',
};

export type StatusTone = keyof typeof TINT_CLASSES;

interface BadgeProps {
  label: string;
  tone: StatusTone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View
      className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', TINT_CLASSES[tone])}
    >
      {Icon && <Icon size={13} color={colors[tone]} />}
      <AppText variant="metaStrong" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
