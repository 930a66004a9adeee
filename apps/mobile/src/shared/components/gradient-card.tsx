import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SIZES = {
  large: { frame: 'rounded-card', padding: 'p-6', circleRadius: 110 },
  small: { frame: 'rounded-input', padding: 'px-3.5 py-3', circleRadius: 44 },
};

interface GradientCardProps {
  colors: readonly [string, string];
  size?: keyof typeof SIZES;
  children: ReactNode;
}

/** A card for white text, the same in both themes. */
export function GradientCard({ colors, size = 'large', children }: GradientCardProps) {
  const { frame, padding, circleRadius } = SIZES[size];
  const diameter = circleRadius * 2;
  return (
    <View className={`overflow-hidden ${frame}`}>
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="absolute rounded-full bg-white opacity-10"
        style={{ top: -circleRadius, right: -circleRadius, width: diameter, height: diameter }}
      />
      <View className={padding}>{children}</View>
    </View>
  );
}
