import { act, configure, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/components/app-providers';
import { updatePreferences } from '@/ledger/preferences/preferences-slice';

import { TODAY } from './builders';
import { createFakeGateways } from './gateways';
import { openStore } from './open-store';

configure({ asyncUtilTimeout: 5_000 });

/**
 * Renders the whole app at `path`, in Japanese, at noon on `TODAY`, signed in and synced.
 * `options` takes those of `openStore` and `FakeServer`, plus `gateways`, `preferences` and `now`.
 */
export async function renderApp(path, options = {}) {
  jest.useFakeTimers({ now: new Date(options.now ?? `${TODAY}T12:00:00`) });
  const device = await openStore(options);
  const { store, tokenStorage } = device;
  await store.dispatch(updatePreferences(options.preferences ?? {}));
  const gateways = { ...createFakeGateways(), tokenStorage, ...options.gateways };
  const view = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders store={store} gateways={gateways}>
        {children}
      </AppProviders>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });
  return { ...device, gateways, user, getPathname: view.getPathname };
}
