import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import FileUp from 'lucide-react-native/icons/file-up';
import Gift from 'lucide-react-native/icons/gift';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CloseButton } from '@/shared/components/header';
import { ListRow } from '@/shared/components/list-row';
import { Screen } from '@/shared/components/screen';
import { useGateways } from '@/shared/gateways/gateways';

import { ProfileHeader } from '../components/profile-header';
import { useMenuValues } from '../lib/use-menu-values';

const SECTIONS = [
  [
    { name: 'budget', icon: Target, path: '/budget' },
    { name: 'groups', icon: Layers, path: '/groups' },
    { name: 'offers', icon: Gift, path: '/offers' },
    { name: 'premium', icon: Crown, path: '/premium' },
  ],
  [
    { name: 'categories', icon: Tags, path: '/categories' },
    { name: 'rules', icon: WandSparkles, path: '/rules' },
    { name: 'imports', icon: FileUp, path: '/imports/new' },
  ],
  [
    { name: 'notifications', icon: Bell, path: '/notifications/settings' },
    { name: 'settings', icon: Settings, path: '/settings' },
    { name: 'support', icon: MessageCircle, path: '/support' },
  ],
] as const;

export function MenuScreen() {
  const { t } = useTranslation();
  const { MenuExtension } = useGateways();
  const values = useMenuValues();
  return (
    <Screen title={t('menu.title')} left={<CloseButton />}>
      <ProfileHeader />
      {SECTIONS.map((items) => (
        <View key={items[0].name} className="border-b border-divider py-2">
          {items.map(({ name, icon, path }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`menu.${name}`)}
              value={values[name]}
              onPress={() => router.push(path)}
              isLast
            />
          ))}
        </View>
      ))}
      {MenuExtension && <MenuExtension />}
    </Screen>
  );
}
