import '../global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProviders } from '@/features/shell/components/app-providers';
import { restoreSession } from '@/ledger/session/session-actions';
import { createAppStore } from '@/ledger/store';
import { createHttpClient } from '@/shared/api/http-client';
import type { Gateways } from '@/shared/gateways/gateways';

const routes = require.context('./app');

export function createApp(options: { apiUrl: string; gateways: Gateways }): ComponentType {
  const { apiUrl, gateways } = options;
  const store = createAppStore({
    http: createHttpClient(apiUrl),
    storage: AsyncStorage,
    tokenStorage: gateways.tokenStorage,
    generateId: randomUUID,
  });
  void preventAutoHideAsync();
  void store.dispatch(restoreSession());

  return function App() {
    return (
      <AppProviders store={store} gateways={gateways}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
