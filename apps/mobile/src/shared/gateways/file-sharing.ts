export type FileSharingGateway = object;
