import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '@/shared/api/error-message';
import { playSuccessHaptic, playWarningHaptic } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';

/** Clears the tab bar or a screen's footer. */
const BOTTOM_CLEARANCE = 96;

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'success', text1: message, visibilityTime: 2_500 });
}

/** Accepts a translated message or a thrown error. */
export function showErrorToast(error: unknown): void {
  const message = typeof error === 'string' ? error : getErrorMessage(error);
  playWarningHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'error', text1: message, visibilityTime: 5_000 });
}

function ToastCard({ message, tone }: { message?: string; tone: 'success' | 'danger' }) {
  const { colors } = useTheme();
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <View
      className="mx-5 shrink flex-row items-center gap-2.5 rounded-input border border-divider bg-raised px-4 py-3"
      style={{ boxShadow: '0 6px 20px #060c172e' }}
    >
      <Icon size={20} color={colors[tone]} />
      <AppText variant="labelStrong" className="shrink">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} tone="success" />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} tone="danger" />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` does nothing on Android.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
    />
  );
}
