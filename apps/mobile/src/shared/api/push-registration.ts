import type { PushTokenRequest } from './generated';
import { createHttpClient } from './http-client';

interface PushRegistration extends PushTokenRequest {
  apiUrl: string;
  sessionToken: string;
}

/** The server binds the device's `token` to the session and deletes both at sign-out. */
export async function sendPushRegistration(registration: PushRegistration): Promise<void> {
  const { apiUrl, sessionToken, ...body } = registration;
  await createHttpClient(apiUrl).put('/notifications/push-token', body, {
    headers: { Authorization: `Bearer ${sessionToken}` },
  });
}
