import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';
import { useTheme } from '@/shared/theme/theme';

const { securities, card, cash } = ACCOUNT_TYPE_STYLES;
const ROWS = [
  { y: 50, width: 40, color: securities.color },
  { y: 72, width: 30, color: card.color },
  { y: 94, width: 36, color: cash.color },
];

export function StatementIllustration() {
  const { colors } = useTheme();
  const sheet = { x: 50, y: 8, width: 112, height: 110, rx: 16 };
  return (
    <Svg aria-hidden width={212} height={136} viewBox="0 0 212 136" fill="none">
      <Rect {...sheet} fill={colors.primaryTint} transform="rotate(-9 60 170)" />
      <Rect {...sheet} fill={colors.raised} stroke={colors.divider} />
      <Rect x={64} y={23} width={44} height={8} rx={4} fill={colors.primary} />
      {ROWS.map(({ y, width, color }) => (
        <G key={y}>
          <Circle cx={70} cy={y} r={6} fill={color} />
          <Rect x={82} y={y - 3} width={width} height={6} rx={3} fill={colors.divider} />
          <Rect x={130} y={y - 3} width={18} height={6} rx={3} fill={colors.track} />
        </G>
      ))}
      <Circle
        cx={162}
        cy={110}
        r={22}
        fill={colors.primary}
        stroke={colors.background}
        strokeWidth={4}
      />
      <Path
        d="M162 101v17m-7-7l7 7l7-7"
        stroke={colors.onPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
