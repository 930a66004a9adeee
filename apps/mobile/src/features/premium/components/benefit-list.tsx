import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/shared/components/icon-tile';
import { ListRow } from '@/shared/components/list-row';
import { SectionHeader } from '@/shared/components/section-header';
import { openTab } from '@/shared/lib/navigation';
import { useTheme } from '@/shared/theme/theme';

const BENEFITS = [
  { name: 'charts', icon: ChartPie, onPress: () => openTab('/analysis') },
  { name: 'history', icon: History, onPress: () => openTab('/transactions') },
  { name: 'connections', icon: Landmark, onPress: () => router.push('/link') },
  { name: 'groups', icon: Layers, onPress: () => router.push('/groups') },
  { name: 'notifications', icon: BellRing, onPress: () => router.push('/notifications/settings') },
  { name: 'support', icon: MessageCircle, onPress: () => router.push('/support') },
  { name: 'backup', icon: CloudCheck, onPress: undefined },
] as const;

/** What a premium user has, each row leading to the screen that uses it. */
export function BenefitList() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <SectionHeader title={t('premium.included.title')} />
      {BENEFITS.map(({ name, icon, onPress }, index) => (
        <ListRow
          key={name}
          {...t(`premium.included.${name}`, { returnObjects: true })}
          leading={<IconTile icon={icon} color={colors.primary} size={38} />}
          onPress={onPress}
          isLast={index === BENEFITS.length - 1}
        />
      ))}
    </>
  );
}
