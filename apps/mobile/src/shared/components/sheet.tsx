import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/shared/theme/theme';

import { AppText } from './app-text';
import { CloseButton } from './header';
import { Overlay } from './overlay';

const DISMISS_DISTANCE = 80;
const SLIDE = { duration: 220 };

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Pinned above the scrolling content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  isFullHeight?: boolean;
}

/** A bottom sheet, open while it is mounted. It rises with the keyboard. */
export function Sheet({ title, onClose, children, toolbar, footer, isFullHeight }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const navigation = useNavigation();
  // A tapped notification opens its screen below the overlay.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
  useLayoutEffect(() => {
    // Unlike a dialog, the iOS overlay leaves the focus in the field that it covers.
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);
  const offset = useSharedValue(height / 2);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.scrim }}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + 24 }]}
        >
          <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}>
            <View
              className="shrink grow rounded-t-[28px] border-t border-divider bg-surface"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="pb-1 pl-5 pr-2.5 pt-2">
                  <View className="mr-2.5 h-1 w-9 self-center rounded-full bg-track" />
                  <View className="min-h-12 flex-row items-center gap-2">
                    <AppText role="heading" variant="header" className="flex-1 py-2">
                      {title}
                    </AppText>
                    <CloseButton onPress={onClose} />
                  </View>
                </View>
              </GestureDetector>
              {toolbar && <View className="px-5 pb-2">{toolbar}</View>}
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-5">
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-5 pt-4">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
