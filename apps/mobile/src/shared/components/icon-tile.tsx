import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

const TINT_ALPHA = '24';

interface IconTileProps {
  icon: LucideIcon;
  /** A six-digit hex color. */
  color: string;
  size?: number;
}

export function IconTile({ icon: Icon, color, size = 42 }: IconTileProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: `${color}${TINT_ALPHA}`,
      }}
    >
      <Icon size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}
