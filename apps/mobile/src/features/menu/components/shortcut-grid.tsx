import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import Layers from 'lucide-react-native/icons/layers';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectMonthBudget } from '@/features/budgets/lib/budget';
import { useOffers } from '@/features/offers/lib/use-offers';
import { useAppSelector } from '@/ledger/hooks';
import {
  selectActiveGroup,
  selectCurrentPeriod,
  selectIsPremium,
} from '@/ledger/selectors/snapshot';
import { AppText } from '@/shared/components/app-text';
import { Card } from '@/shared/components/card';
import { Touchable } from '@/shared/components/touchable';
import { formatYen } from '@/shared/lib/money';
import { useTheme } from '@/shared/theme/theme';

interface ShortcutProps {
  icon: LucideIcon;
  title: string;
  status: string;
  path: Href;
}

function Shortcut({ icon: Icon, title, status, path }: ShortcutProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={status}
      onPress={() => router.push(path)}
      className="flex-1"
    >
      <Card className="grow gap-0.5">
        <Icon size={22} color={colors.primary} />
        <AppText variant="bodyStrong" numberOfLines={1} className="mt-2">
          {title}
        </AppText>
        <AppText variant="meta" tone="secondary" numberOfLines={1}>
          {status}
        </AppText>
      </Card>
    </Touchable>
  );
}

/** The four main sections, each with its current state. */
export function ShortcutGrid() {
  const { t } = useTranslation();
  const { month } = useAppSelector(selectCurrentPeriod);
  const limitJpy = useAppSelector((state) => selectMonthBudget(state, month).limitJpy);
  const activeGroup = useAppSelector(selectActiveGroup);
  const isPremium = useAppSelector(selectIsPremium);
  const offerCount = useOffers().offers?.length;
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Shortcut
          icon={Target}
          title={t('menu.budget')}
          status={limitJpy > 0 ? formatYen(limitJpy) : t('menu.noBudget')}
          path="/budget"
        />
        <Shortcut
          icon={Layers}
          title={t('menu.groups')}
          status={activeGroup?.name ?? t('groups.allAccounts')}
          path="/groups"
        />
      </View>
      <View className="flex-row gap-3">
        <Shortcut
          icon={Gift}
          title={t('menu.offers')}
          status={offerCount ? t('menu.offerCount', { count: offerCount }) : t('menu.offerSource')}
          path="/offers"
        />
        <Shortcut
          icon={Crown}
          title={t('menu.premium')}
          status={t(isPremium ? 'menu.premiumActive' : 'menu.premiumInactive')}
          path="/premium"
        />
      </View>
    </View>
  );
}
