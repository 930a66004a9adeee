import { useEffect, useState } from 'react';

import { useGateways } from '@/shared/gateways/gateways';
import type { PermissionState } from '@/shared/gateways/push';
import { useAppForeground } from '@/shared/lib/use-app-foreground';

export interface Permission {
  /** Null until the system has answered. */
  state: PermissionState | null;
  request(): Promise<void>;
}

/** Reads the permission again whenever the user returns, possibly from the system settings. */
export function usePermission(): Permission {
  const { push } = useGateways();
  const [state, setState] = useState<PermissionState | null>(null);
  useEffect(() => void push.permissionState().then(setState), [push]);
  useAppForeground(() => void push.permissionState().then(setState));
  return { state, request: () => push.requestPermission().then(setState) };
}
