import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { useAppSelector } from '@/ledger/hooks';
import type { AppStore } from '@/ledger/store';
import { type Gateways, GatewaysContext } from '@/shared/gateways/gateways';
import { i18n } from '@/shared/i18n/i18n';
import palette from '@/shared/theme/palette.json';
import { ColorSchemeContext, ThemeRoot } from '@/shared/theme/theme';

function useLanguagePreference(): void {
  const preference = useAppSelector((state) => state.preferences.language);
  const deviceLanguage = useLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  const language = preference === 'system' ? deviceLanguage : preference;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}

function PreferencesProvider({ children }: { children: ReactNode }) {
  useLanguagePreference();
  const preference = useAppSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  // Native pickers, keyboards and the window behind transitions follow these two.
  useEffect(() => colorScheme.set(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(palette[scheme].background), [scheme]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeRoot>{children}</ThemeRoot>
    </ColorSchemeContext>
  );
}

interface AppProvidersProps {
  store: AppStore;
  gateways: Gateways;
  children: ReactNode;
}

export function AppProviders({ store, gateways, children }: AppProvidersProps) {
  return (
    <Provider store={store}>
      <GatewaysContext value={gateways}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <KeyboardProvider>
            <PreferencesProvider>{children}</PreferencesProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </GatewaysContext>
    </Provider>
  );
}
