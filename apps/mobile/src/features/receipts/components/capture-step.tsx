import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/ledger/hooks';
import { selectIsOffline } from '@/ledger/status-slice';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { CloseButton } from '@/shared/components/header';
import { Screen } from '@/shared/components/screen';
import { showErrorToast } from '@/shared/components/toast';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

import { type Photo, pickPhoto } from '../lib/photos';
import { Viewfinder } from './viewfinder';

interface UnavailableNoticeProps {
  icon: LucideIcon;
  reason: 'offline' | 'denied' | 'cameraFailed';
  /** The buttons. */
  children: ReactNode;
}

function UnavailableNotice({ icon, reason, children }: UnavailableNoticeProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('receipts.captureTitle')} left={<CloseButton />} footer={children}>
      <EmptyState
        icon={icon}
        title={t(`receipts.${reason}Title`)}
        message={t(`receipts.${reason}Message`)}
      />
    </Screen>
  );
}

export function CaptureStep({ onPhoto }: { onPhoto: (photo: Photo) => void }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [permission, , refreshPermission] = useCameraPermissions({ request: !isOffline });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  // The user may return from the system settings with access granted.
  useAppForeground(() => void refreshPermission());

  async function openLibrary(): Promise<void> {
    try {
      const photo = await pickPhoto();
      if (photo) onPhoto(photo);
    } catch {
      showErrorToast(t('receipts.libraryFailed'));
    }
  }

  const libraryButton = (
    <Button variant="secondary" label={t('receipts.chooseFromLibrary')} onPress={openLibrary} />
  );
  if (isOffline) {
    return (
      <UnavailableNotice icon={CloudOff} reason="offline">
        <Button
          label={t('receipts.enterManually')}
          onPress={() => router.dismissTo('/quick-add')}
        />
      </UnavailableNotice>
    );
  }
  if (permission?.status === PermissionStatus.DENIED) {
    return (
      <UnavailableNotice icon={CameraOff} reason="denied">
        <Button label={t('common.openSettings')} onPress={openSettings} />
        {libraryButton}
      </UnavailableNotice>
    );
  }
  if (hasCameraFailed) {
    return (
      <UnavailableNotice icon={CameraOff} reason="cameraFailed">
        <Button label={t('common.retry')} onPress={() => setHasCameraFailed(false)} />
        {libraryButton}
      </UnavailableNotice>
    );
  }
  return (
    <Viewfinder
      hasPermission={permission?.granted ?? false}
      onPhoto={onPhoto}
      onOpenLibrary={openLibrary}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
