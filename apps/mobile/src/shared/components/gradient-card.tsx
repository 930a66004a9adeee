import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GradientCardProps {
  colors: readonly [string, string];
  children: ReactNode;
}

/** A card for white text, the same in both themes. */
export function GradientCard({ colors, children }: GradientCardProps) {
  return (
    <View className="overflow-hidden rounded-card">
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-[110px] -top-[110px] h-[220px] w-[220px] rounded-full bg-white opacity-10" />
      <View className="p-6">{children}</View>
    </View>
  );
}
