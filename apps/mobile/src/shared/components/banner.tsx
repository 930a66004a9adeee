import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { type StatusTone, TINT_CLASSES } from './badge';
import { Touchable } from './touchable';

interface BannerProps {
  message: string;
  tone: StatusTone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  message,
  tone,
  icon: Icon = CircleAlert,
  action,
  className,
}: BannerProps) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-input px-4 py-2',
        TINT_CLASSES[tone],
        className,
      )}
    >
      <Icon size={20} color={colors[tone]} />
      <AppText variant="label" className="flex-1 py-1">
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} className="min-h-11 max-w-[40%] justify-center">
          <View className="rounded-full bg-surface px-3.5 py-2">
            <AppText variant="labelStrong" tone={tone} className="text-center">
              {action.label}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}
