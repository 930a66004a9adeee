import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: ReactNode;
  /** A plain leading icon. Use `leading` for a tile or an avatar. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Secondary text at the right. Use `trailing` for anything else. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Omits the divider below the row. */
  isLast?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon: Icon, leading, value, trailing, onPress } = props;
  const { hasChevron = Boolean(onPress), isDestructive, isDisabled, isLast } = props;
  const { colors } = useTheme();
  const tone = isDestructive ? 'danger' : 'text';
  const className = clsx('flex-row items-center gap-3', isDisabled && 'opacity-40');
  const content = (
    <>
      {Icon ? <Icon size={22} color={colors[tone]} /> : leading}
      <View
        className={clsx(
          'min-h-14 flex-1 flex-row items-center gap-2 py-3',
          !isLast && 'border-b border-divider',
        )}
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="bodyStrong" tone={tone} numberOfLines={2}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant="meta" tone="secondary">
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {value !== undefined && (
          <AppText tone="secondary" numberOfLines={1} className="max-w-[55%]">
            {value}
          </AppText>
        )}
        {trailing}
        {hasChevron && <ChevronRight size={18} color={colors.secondary} />}
      </View>
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable
      role={props.role ?? 'button'}
      aria-checked={props['aria-checked']}
      aria-label={props['aria-label']}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={className}
    >
      {content}
    </Touchable>
  );
}
