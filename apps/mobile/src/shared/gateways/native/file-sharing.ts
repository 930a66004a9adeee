import type { FileSharingGateway } from '../file-sharing';

export const nativeFileSharing: FileSharingGateway = {};
