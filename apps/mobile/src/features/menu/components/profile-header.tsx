import Crown from 'lucide-react-native/icons/crown';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsPremium, selectUser } from '@/ledger/selectors/snapshot';
import { AppText } from '@/shared/components/app-text';
import { Badge } from '@/shared/components/badge';
import { IconTile } from '@/shared/components/icon-tile';
import { useTheme } from '@/shared/theme/theme';

export function ProfileHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { email } = useAppSelector(selectUser);
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <View className="mt-1 flex-row items-center gap-3 border-b border-divider pb-5">
      <IconTile icon={UserRound} color={colors.primary} size={52} />
      <View className="flex-1 items-start gap-1.5">
        <AppText variant="bodyStrong" numberOfLines={1} className="max-w-full">
          {email}
        </AppText>
        {isPremium ? (
          <Badge tone="primary" icon={Crown} label={t('common.premium')} />
        ) : (
          <Badge tone="secondary" label={t('menu.freePlan')} />
        )}
      </View>
    </View>
  );
}
