import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { IsOverlayDeferredContext, Overlay } from '@/shared/components/overlay';

import { useAppLock } from '../lib/use-app-lock';
import { LockCover } from './lock-cover';

/** `children` stay mounted under the cover, so unlocking returns to what the user was typing. */
export function AppLock({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { isCovered, isLocked, unlockApp } = useAppLock();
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
        <IsOverlayDeferredContext value={isCovered}>{children}</IsOverlayDeferredContext>
      </View>
      {isCovered && (
        <Overlay label={t('appLock.title')} onRequestClose={() => BackHandler.exitApp()}>
          <LockCover isLocked={isLocked} onUnlock={unlockApp} />
        </Overlay>
      )}
    </>
  );
}
