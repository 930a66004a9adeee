import { createContext, type ReactNode, useState } from 'react';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ThemeRoot } from '@/shared/theme/theme';

/** Android gives a dialog's window the input focus shortly after `onShow`, and sends no event. */
const WINDOW_FOCUS_DELAY_MS = 200;

/** False while the enclosing window cannot open the keyboard yet. */
export const CanOpenKeyboardContext = createContext(true);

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

/** Covers the whole window, and every overlay that was mounted before it. */
export const Overlay = Platform.OS === 'ios' ? WindowOverlay : DialogOverlay;
