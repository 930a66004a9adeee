import { useEffect, useRef, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 350;

/** Returns a whole number that counts from the previously returned one to `target`. */
export function useAnimatedValue(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const latestValue = useRef(target);
  useEffect(() => {
    if (isMotionReduced || latestValue.current === target) return;
    const distance = target - latestValue.current;
    const startTime = performance.now();
    let frame = requestAnimationFrame(function drawFrame() {
      const remainder = Math.max(1 - (performance.now() - startTime) / DURATION_MS, 0);
      latestValue.current = Math.round(target - distance * Easing.cubic(remainder));
      setValue(latestValue.current);
      if (remainder > 0) frame = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [isMotionReduced, target]);
  return isMotionReduced ? target : value;
}
