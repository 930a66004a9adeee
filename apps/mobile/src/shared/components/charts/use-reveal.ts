import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const REVEAL = { duration: 600, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 on mount and when `key` changes. With reduced motion it jumps to 1. */
export function useReveal(key: string): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, REVEAL));
  }, [key, progress]);
  return progress;
}
