import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type RefreshControlProps, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './header';

export const SCREEN_PADDING = 20;
/** Keeps the error below a focused field visible too. */
const FIELD_CLEARANCE = 48;

/** Shown under the header of every screen: the offline label and sync progress. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** The height that a floating bar covers above the bottom safe area. */
export const FloatingBarHeightContext = createContext(0);

/** The bottom padding that keeps scrolled content clear of the home bar and the tab bar. */
function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + useContext(FloatingBarHeightContext) + 24;
}

/** The `contentContainerStyle` of a list that fills a `Screen` with `isScrollable={false}`. */
export function useListContentStyle(): ViewStyle {
  return { paddingHorizontal: SCREEN_PADDING, paddingBottom: useBottomPadding() };
}

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False leaves scrolling and padding to `children`, as a virtualized list needs. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
}

export function Screen(props: ScreenProps) {
  const { children, footer, isScrollable = true, refreshControl, ...headerProps } = props;
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const notice = useContext(ScreenNoticeContext);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <Header {...headerProps} />
      {notice}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          style={{ flex: 1 }}
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: SCREEN_PADDING,
            paddingBottom: footer ? 16 : bottomPadding,
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 bg-background px-5 pt-2"
            style={{ paddingBottom: insets.bottom + 12 }}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
