import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  // On Android `selectionAsync` vibrates even with touch feedback turned off.
  if (Platform.OS === 'android') {
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  } else {
    void Haptics.selectionAsync();
  }
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playWarningHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}
