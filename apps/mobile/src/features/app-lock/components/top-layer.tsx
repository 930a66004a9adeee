import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ThemeRoot } from '@/shared/theme/theme';

/** Draws above everything, an open sheet included. iOS cannot present a second modal over one. */
export function TopLayer({ children }: { children: ReactNode }) {
  const content = <ThemeRoot>{children}</ThemeRoot>;
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  );
}
