import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';

import type { AccountType } from '@/shared/api/generated';

interface AccountTypeStyle {
  icon: LucideIcon;
  /** For icons and charts. */
  color: string;
  /** For cards with white text. */
  gradient: readonly [string, string];
}

export const ACCOUNT_TYPE_STYLES: Record<AccountType, AccountTypeStyle> = {
  deposit: { icon: Landmark, color: '#7c5cf0', gradient: ['#6d28d9', '#3b1a8f'] },
  card: { icon: CreditCard, color: '#4f74f0', gradient: ['#2456c4', '#16295f'] },
  cash: { icon: Wallet, color: '#12a57a', gradient: ['#0b7a5a', '#08463a'] },
  emoney: { icon: SmartphoneNfc, color: '#0e9be0', gradient: ['#0b6e99', '#0a3c57'] },
  securities: { icon: ChartLine, color: '#f0702a', gradient: ['#b45309', '#66300a'] },
  points: { icon: Star, color: '#e0479b', gradient: ['#b4236f', '#64143f'] },
};
