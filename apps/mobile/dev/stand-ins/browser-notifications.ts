import type { PermissionState, PushData, Unsubscribe } from '@/shared/gateways/push';

/** Browser tests preset this key. If it is unset, a request grants the permission. */
const PERMISSION_KEY = 'dev.notificationPermission';
const BANNER_DURATION_MS = 8_000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000;
  padding: 14px 18px; border: 0; border-radius: 20px; background: #2c2c2ef2; color: white;
  font: 14px/20px system-ui; text-align: left; white-space: pre-line`;

export interface NotificationContent {
  title: string;
  body: string;
  data: PushData;
}

export function getBrowserPermission(): PermissionState {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionState | null) ?? 'undetermined';
}

export function requestBrowserPermission(): PermissionState {
  if (getBrowserPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
  return getBrowserPermission();
}

export function createEmitter() {
  const handlers = new Set<(data: PushData) => void>();
  return {
    emit: (data: PushData) => handlers.forEach((handler) => handler(data)),
    subscribe(handler: (data: PushData) => void): Unsubscribe {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/** Simulates the system's notification banner. */
export function showBanner(
  { title, body, data }: NotificationContent,
  onTap: (data: PushData) => void,
): void {
  if (getBrowserPermission() !== 'granted') return;
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = BANNER_STYLE;
  banner.onclick = () => {
    banner.remove();
    onTap(data);
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
