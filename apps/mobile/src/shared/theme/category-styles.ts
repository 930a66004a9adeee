import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';

export interface CategoryStyle {
  icon: LucideIcon;
  color: string;
}

export const NEUTRAL_COLOR = '#7b8494';

const USER_CATEGORY_STYLE: CategoryStyle = { icon: Tag, color: '#5b8fa8' };

const CATEGORY_STYLES: Record<string, CategoryStyle> = {
  food: { icon: Utensils, color: '#f0702a' },
  daily_goods: { icon: ShoppingBasket, color: '#12a57a' },
  transport: { icon: TrainFront, color: '#0e9be0' },
  entertainment: { icon: Gamepad2, color: '#e0479b' },
  health: { icon: HeartPulse, color: '#e5484d' },
  utilities: { icon: Zap, color: '#d69a06' },
  communication: { icon: Smartphone, color: '#4f74f0' },
  housing: { icon: House, color: '#7c5cf0' },
  clothing_beauty: { icon: Shirt, color: '#bb54d9' },
  social: { icon: Gift, color: '#f0767f' },
  car: { icon: Car, color: '#14a3b0' },
  education: { icon: GraduationCap, color: '#6ea315' },
  insurance: { icon: Umbrella, color: '#3f8f8a' },
  tax: { icon: Landmark, color: '#a9794f' },
  fees: { icon: Percent, color: '#948a5c' },
  other_expense: { icon: Package, color: '#8a7fa8' },
  cash_withdrawal: { icon: Banknote, color: '#5f9a6a' },
  card_payment: { icon: CreditCard, color: '#6483b8' },
  salary: { icon: Wallet, color: '#0e9a6e' },
  other_income: { icon: Coins, color: '#3aa655' },
  uncategorized: { icon: CircleQuestionMark, color: NEUTRAL_COLOR },
};

// Income has only two top-level categories, so Quick Add shows its subcategories side by side.
const SUBCATEGORY_ICONS: Record<string, LucideIcon> = {
  'salary.bonus': Award,
  'other_income.business': Briefcase,
  'other_income.benefits': HandCoins,
  'other_income.interest': TrendingUp,
  'other_income.points': Star,
};

export function getCategoryStyle(topLevelId: string, categoryId = topLevelId): CategoryStyle {
  const { icon, color } = CATEGORY_STYLES[topLevelId] ?? USER_CATEGORY_STYLE;
  return { icon: SUBCATEGORY_ICONS[categoryId] ?? icon, color };
}
