import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  secondary: { className: 'bg-primaryTint', tone: 'primary' },
  danger: { className: 'bg-dangerTint', tone: 'danger' },
  plain: { className: '', tone: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon: Icon, isDisabled, isLoading } = props;
  const { colors } = useTheme();
  const { className, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[54px] flex-row items-center justify-center gap-2 rounded-full px-6 py-2',
        className,
        isDisabled && 'opacity-40',
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isLoading && Icon && <Icon size={18} color={colors[tone]} />}
      <AppText variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
