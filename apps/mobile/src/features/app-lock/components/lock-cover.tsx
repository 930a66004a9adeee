import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/shared/components/brand-mark';
import { Button } from '@/shared/components/button';
import { ScreenHero } from '@/shared/components/screen-hero';

/** Shows only the mark unless `isLocked`, as in the app switcher. */
export function LockCover({ isLocked, onUnlock }: { isLocked: boolean; onUnlock: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background px-5" style={{ paddingBottom: insets.bottom + 12 }}>
      <View className="flex-1 justify-center">
        <ScreenHero
          image={<BrandMark size={96} />}
          title={isLocked ? t('appLock.locked') : undefined}
          message={isLocked ? t('appLock.lockedHint') : undefined}
        />
      </View>
      {isLocked && <Button icon={LockOpen} label={t('appLock.unlock')} onPress={onUnlock} />}
    </View>
  );
}
