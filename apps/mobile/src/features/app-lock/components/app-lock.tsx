import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { AppText } from '@/shared/components/app-text';
import { BrandMark } from '@/shared/components/brand-mark';
import { Button } from '@/shared/components/button';
import { Overlay } from '@/shared/components/overlay';

import { useAppLock } from '../lib/use-app-lock';

/** `children` stay mounted under the cover, so unlocking returns to what the user was typing. */
export function AppLock({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { isCovered, isLocked, unlock } = useAppLock();
  return (
    <>
      {/* Transparent, because the native cover appears a frame after this render. Not
          collapsable, because a change of opacity would then reattach every native screen. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        className="flex-1"
        style={{ opacity: isCovered ? 0 : 1 }}
      >
        {children}
      </View>
      {isCovered && (
        <Overlay label={t('appLock.title')} onRequestClose={() => BackHandler.exitApp()}>
          <View className="flex-1 items-center justify-center gap-5 bg-background px-5">
            <BrandMark size={96} />
            {isLocked && (
              <>
                <AppText role="heading" variant="section" className="text-center">
                  {t('appLock.locked')}
                </AppText>
                <Button icon={LockOpen} label={t('appLock.unlock')} onPress={unlock} />
              </>
            )}
          </View>
        </Overlay>
      )}
    </>
  );
}
