import PartyPopper from 'lucide-react-native/icons/party-popper';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { IconTile } from '@/shared/components/icon-tile';
import { useTheme } from '@/shared/theme/theme';

import type { Goal } from '../lib/goal-progress';

export function useGoalColor(goal: Goal): string {
  const { colors } = useTheme();
  return goal.forecast === 'achieved' ? colors.success : colors.primary;
}

export function GoalIcon({ goal, size }: { goal: Goal; size?: number }) {
  const icon = goal.forecast === 'achieved' ? PartyPopper : PiggyBank;
  return <IconTile icon={icon} color={useGoalColor(goal)} size={size} />;
}
