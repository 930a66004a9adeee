import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('rounded-card border border-divider bg-surface p-4', className)}
      {...props}
    />
  );
}
