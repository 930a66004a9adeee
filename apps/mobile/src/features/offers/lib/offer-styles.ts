import Gift from 'lucide-react-native/icons/gift';
import Megaphone from 'lucide-react-native/icons/megaphone';

export const OFFER_STYLES = {
  offer: { icon: Gift, color: '#12a57a', gradient: ['#0b7a5a', '#08463a'] },
  campaign: { icon: Megaphone, color: '#4f74f0', gradient: ['#2456c4', '#16295f'] },
} as const;
