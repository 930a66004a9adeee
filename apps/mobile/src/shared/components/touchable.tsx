import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed. */
export function Touchable({ className, ...props }: PressableProps) {
  return <Pressable role="button" className={clsx('active:opacity-60', className)} {...props} />;
}
