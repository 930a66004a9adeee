export function createHandlerSet() {
  const handlers = new Set();
  return {
    emit: (data) => handlers.forEach((handler) => handler(data)),
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/** `requestPermission` sets `permission` to `promptAnswer`. */
export function createFakePush({ permission = 'undetermined', promptAnswer = 'granted' } = {}) {
  const arrivals = createHandlerSet();
  const taps = createHandlerSet();
  const push = {
    permission,
    isRegistered: false,
    register: async () => void (push.isRegistered = true),
    unregister: async () => void (push.isRegistered = false),
    onReceive: arrivals.subscribe,
    onOpen: taps.subscribe,
    permissionState: async () => push.permission,
    requestPermission: async () => (push.permission = promptAnswer),
    receivePush: arrivals.emit,
    tapPush: taps.emit,
  };
  return push;
}
