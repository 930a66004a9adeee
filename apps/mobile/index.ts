import { registerRootComponent } from 'expo';

import { createApp } from './src/create-app';
import { requireHttpsUrl } from './src/shared/api/api-url';
import { createNativeGateways } from './src/shared/gateways/native';

const apiUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp({ apiUrl, gateways: createNativeGateways(apiUrl) }));
