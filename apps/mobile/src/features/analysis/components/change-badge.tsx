import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Badge } from '@/shared/components/badge';

export function ChangeBadge({ changeJpy, label }: { changeJpy: number; label: string }) {
  if (changeJpy > 0) return <Badge tone="success" icon={TrendingUp} label={label} />;
  return <Badge tone="secondary" icon={changeJpy < 0 ? TrendingDown : MoveRight} label={label} />;
}
