import { View } from 'react-native';

import type { AccountType } from '@/shared/api/generated';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';

const CARDS: { type: AccountType; left: number; top: number; rotate: string }[] = [
  { type: 'cash', left: 4, top: 22, rotate: '-13deg' },
  { type: 'card', left: 106, top: 12, rotate: '9deg' },
  { type: 'deposit', left: 52, top: 54, rotate: '-2deg' },
];

export function CardsIllustration() {
  return (
    <View aria-hidden className="h-[172px] w-[280px]">
      {CARDS.map(({ type, left, top, rotate }) => {
        const { icon: Icon, gradient } = ACCOUNT_TYPE_STYLES[type];
        return (
          <View
            key={type}
            className="absolute h-[110px] w-[170px] justify-between overflow-hidden rounded-input p-4"
            style={{
              left,
              top,
              backgroundColor: gradient[0],
              transform: [{ rotate }],
              boxShadow: '0 8px 20px #060c1733',
            }}
          >
            <View className="absolute -right-12 -top-12 h-24 w-24 rounded-full bg-white/15" />
            <Icon size={24} color="white" />
            <View className="mb-1 h-2 w-24 rounded-full bg-white/40" />
          </View>
        );
      })}
    </View>
  );
}
