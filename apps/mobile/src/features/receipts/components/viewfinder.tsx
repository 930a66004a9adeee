import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CloseButton } from '@/shared/components/header';
import { Screen } from '@/shared/components/screen';
import { showErrorToast } from '@/shared/components/toast';
import { playSelectionHaptic } from '@/shared/lib/haptics';
import { ColorSchemeContext, ThemeRoot } from '@/shared/theme/theme';

import type { Photo } from '../lib/photos';
import { CameraControls } from './camera-controls';
import { FramingGuide } from './framing-guide';

interface ViewfinderProps {
  hasPermission: boolean;
  onPhoto: (photo: Photo) => void;
  onOpenLibrary: () => void;
  onCameraError: () => void;
}

/** The live camera. It is dark in both themes, as the system's camera is. */
export function Viewfinder(props: ViewfinderProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [canCapture, setCanCapture] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (!camera.current) return;
    playSelectionHaptic();
    setCanCapture(false);
    try {
      props.onPhoto(await camera.current.takePictureAsync());
    } catch {
      showErrorToast(t('receipts.captureFailed'));
      setCanCapture(true);
    }
  }

  const controls = (
    <CameraControls
      canCapture={canCapture}
      isTorchOn={isTorchOn}
      onCapture={capturePhoto}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onOpenLibrary={props.onOpenLibrary}
    />
  );
  return (
    <ColorSchemeContext value="dark">
      <ThemeRoot>
        <StatusBar style="light" />
        <Screen
          title={t('receipts.captureTitle')}
          left={<CloseButton />}
          isScrollable={false}
          footer={controls}
        >
          <View className="mx-3 flex-1 overflow-hidden rounded-card bg-muted">
            {props.hasPermission && (
              <CameraView
                ref={camera}
                style={StyleSheet.absoluteFill}
                enableTorch={isTorchOn}
                onCameraReady={() => setCanCapture(true)}
                onMountError={props.onCameraError}
              />
            )}
            <FramingGuide />
          </View>
        </Screen>
      </ThemeRoot>
    </ColorSchemeContext>
  );
}
