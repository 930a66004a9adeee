import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccountType } from '@/shared/api/generated';
import { AppText } from '@/shared/components/app-text';
import { IconTile } from '@/shared/components/icon-tile';
import { formatSignedYen } from '@/shared/lib/money';
import { ACCOUNT_TYPE_STYLES } from '@/shared/theme/account-styles';
import { getCategoryStyle } from '@/shared/theme/category-styles';

const ROWS = [
  { categoryId: 'salary', amountJpy: 312_000 },
  { categoryId: 'food', amountJpy: -2_184 },
  { categoryId: 'transport', amountJpy: -580 },
] as const;

interface TiltedCardProps {
  type: AccountType;
  left: number;
  top: number;
  rotate: string;
}

function TiltedCard({ type, left, top, rotate }: TiltedCardProps) {
  const { gradient, icon: Icon } = ACCOUNT_TYPE_STYLES[type];
  return (
    <View className="absolute" style={{ left, top, transform: [{ rotate }] }}>
      <LinearGradient
        colors={gradient}
        style={{ width: 132, height: 104, borderRadius: 18, padding: 12 }}
      >
        <Icon size={20} color="white" />
      </LinearGradient>
    </View>
  );
}

/** Decorative: three account cards behind a sample ledger. */
export function LedgerIllustration() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="w-[280px] self-center px-2.5 pt-16">
      <TiltedCard type="cash" left={0} top={24} rotate="-12deg" />
      <TiltedCard type="deposit" left={76} top={4} rotate="-2deg" />
      <TiltedCard type="card" left={150} top={22} rotate="10deg" />
      <View
        className="gap-3 rounded-card border border-divider bg-surface p-4"
        style={{ boxShadow: '0 10px 28px #060c1726' }}
      >
        {ROWS.map(({ categoryId, amountJpy }) => (
          <View key={categoryId} className="flex-row items-center gap-3">
            <IconTile {...getCategoryStyle(categoryId)} size={34} />
            <AppText variant="labelStrong" allowFontScaling={false} className="flex-1">
              {t(`auth.preview.${categoryId}`)}
            </AppText>
            <AppText
              variant="bodyStrong"
              tone={amountJpy > 0 ? 'success' : 'text'}
              allowFontScaling={false}
            >
              {formatSignedYen(amountJpy)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
