import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { router, type Tabs } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, MAX_CELL_FONT_SCALE } from '@/shared/components/app-text';
import { Touchable } from '@/shared/components/touchable';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

const BAR_HEIGHT = 66;
const BAR_MARGIN = 10;
const FADE_OVERHANG = 16;
export const TAB_BAR_CLEARANCE = BAR_HEIGHT + BAR_MARGIN;

const TAB_ICONS = {
  index: House,
  transactions: ReceiptText,
  analysis: ChartPie,
  accounts: Landmark,
};

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

function Tab({ name, state, navigation }: TabBarProps & { name: keyof typeof TAB_ICONS }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = TAB_ICONS[name];
  const isSelected = state.routes[state.index]?.name === name;
  const tone = isSelected ? 'primary' : 'secondary';
  const openTab = () => {
    playSelectionHaptic();
    // A tab keeps its month and filters in its parameters. Pressing the selected tab resets them.
    const params = state.routes.find((route) => route.name === name)?.params;
    navigation.navigate(name, isSelected ? undefined : params);
  };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={openTab}
      className="h-full flex-1 items-center justify-center gap-0.5"
    >
      <View
        // Android drops the radius of a flattened view when it later gains a background.
        collapsable={false}
        className={clsx(
          'h-[30px] w-12 items-center justify-center rounded-full',
          isSelected && 'bg-primaryTint',
        )}
      >
        <Icon size={21} color={colors[tone]} />
      </View>
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {t(`shell.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

/** Hides the content that scrolls beside and below the bar. */
function BottomFade({ height }: { height: number }) {
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.55]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}

export function TabBar(props: TabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openQuickAdd = () => {
    playSelectionHaptic();
    router.navigate('/quick-add');
  };
  const groupClasses = 'h-full flex-[2] flex-row';
  return (
    <>
      <BottomFade height={props.insets.bottom + TAB_BAR_CLEARANCE + FADE_OVERHANG} />
      <View
        className="absolute inset-x-5 flex-row items-center rounded-full border border-divider bg-surface px-1.5"
        style={{
          height: BAR_HEIGHT,
          bottom: props.insets.bottom + BAR_MARGIN,
          boxShadow: '0 8px 24px #060c171f',
        }}
      >
        <View role="tablist" className={groupClasses}>
          <Tab {...props} name="index" />
          <Tab {...props} name="transactions" />
        </View>
        <Touchable
          aria-label={t('shell.quickAdd')}
          onPress={openQuickAdd}
          className="mx-0.5 h-[50px] w-[50px] items-center justify-center rounded-full bg-primary"
        >
          <Plus size={26} color={colors.onPrimary} />
        </Touchable>
        <View role="tablist" className={groupClasses}>
          <Tab {...props} name="analysis" />
          <Tab {...props} name="accounts" />
        </View>
      </View>
    </>
  );
}
