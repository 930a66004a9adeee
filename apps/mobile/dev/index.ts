import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { loadCanvasKit } from './load-canvaskit';

function registerDevApp(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia reads CanvasKit on import.
  const { DevApp } = require('./dev-app') as typeof import('./dev-app');
  registerRootComponent(DevApp);
}

if (Platform.OS === 'web') {
  void loadCanvasKit().then(registerDevApp);
} else {
  registerDevApp();
}
