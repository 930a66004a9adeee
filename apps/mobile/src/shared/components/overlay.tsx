import { createContext, type ReactNode, useContext, useState } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ThemeRoot } from '@/shared/theme/theme';

/** Android gives a dialog's window the input focus shortly after `onShow`, and sends no event. */
const WINDOW_FOCUS_DELAY_MS = 200;

/** False while the enclosing window cannot open the keyboard yet. */
export const CanOpenKeyboardContext = createContext(true);

/** While true, a new overlay stays unmounted, because it would appear above the lock's cover. */
export const IsOverlayDeferredContext = createContext(false);

interface OverlayProps {
  label: string;
  /** Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

// A `Modal` presents a view controller. UIKit ignores a presentation or a dismissal that overlaps
// another, which leaves the app unresponsive when sheets nest or follow one another.
function WindowOverlay({ label, onRequestClose, children }: OverlayProps) {
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        className="flex-1"
      >
        <ThemeRoot>{children}</ThemeRoot>
      </View>
    </FullWindowOverlay>
  );
}

function DialogOverlay({ label, onRequestClose, children }: OverlayProps) {
  const [canOpenKeyboard, setCanOpenKeyboard] = useState(Platform.OS !== 'android');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setTimeout(() => setCanOpenKeyboard(true), WINDOW_FOCUS_DELAY_MS)}
      onRequestClose={onRequestClose}
    >
      <CanOpenKeyboardContext value={canOpenKeyboard}>
        <ThemeRoot>{children}</ThemeRoot>
      </CanOpenKeyboardContext>
    </Modal>
  );
}

const PlatformOverlay = Platform.OS === 'ios' ? WindowOverlay : DialogOverlay;

/** Covers the whole window, and every overlay that was mounted before it. */
export function Overlay(props: OverlayProps) {
  const isDeferred = useContext(IsOverlayDeferredContext);
  const [isShown, setIsShown] = useState(!isDeferred);
  if (!isShown && !isDeferred) setIsShown(true);
  return isShown && <PlatformOverlay {...props} />;
}
