import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/theme';
import { AppText } from './app-text';
import type { StatusTone } from './badge';
import { IconTile } from './icon-tile';

export const HERO_ICON_SIZE = 64;

interface ScreenHeroProps {
  icon?: LucideIcon;
  tone?: StatusTone;
  /** An avatar or an illustration, instead of `icon`. */
  image?: ReactNode;
  title?: string;
  message?: string;
  children?: ReactNode;
}

/** The centered block that opens a form, a record or a result. */
export function ScreenHero({
  icon,
  tone = 'primary',
  image,
  title,
  message,
  children,
}: ScreenHeroProps) {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-2 pb-6 pt-3">
      <View className="mb-1">
        {icon ? <IconTile icon={icon} color={colors[tone]} size={HERO_ICON_SIZE} /> : image}
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          aria-live="polite"
          variant="header"
          className="max-w-full text-center"
        >
          {title}
        </AppText>
      )}
      {message !== undefined && (
        <AppText variant="label" tone="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}
