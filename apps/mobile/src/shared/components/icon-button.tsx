import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { type ColorToken, useTheme } from '@/shared/theme/theme';

import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon: Icon, label, onPress, color = 'text', size = 24, isDisabled } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('h-11 w-11 items-center justify-center', isDisabled && 'opacity-30')}
    >
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}
