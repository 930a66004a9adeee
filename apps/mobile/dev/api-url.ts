import Constants from 'expo-constants';

/** Browser tests set this global, so one export of the preview works with any API port. */
const { TSUZURI_API_URL } = globalThis as { TSUZURI_API_URL?: string };

// A phone reaches the API on the host that serves it the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const devApiUrl = TSUZURI_API_URL ?? `http://${host}:8000`;
