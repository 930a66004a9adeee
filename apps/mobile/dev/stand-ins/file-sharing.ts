import type { FileSharingGateway } from '@/shared/gateways/file-sharing';

export const browserFileSharing: FileSharingGateway = {};
