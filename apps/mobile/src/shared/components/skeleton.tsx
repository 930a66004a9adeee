import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulses its children, which are `bg-divider` shapes, and announces loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true)),
    [opacity],
  );
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-16 flex-row items-center gap-3">
          <View className="h-[42px] w-[42px] rounded-[14px] bg-divider" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-divider" />
            <View className="h-2.5 w-2/5 rounded-full bg-divider" />
          </View>
          <View className="h-3.5 w-16 rounded-full bg-divider" />
        </View>
      ))}
    </Skeleton>
  );
}
