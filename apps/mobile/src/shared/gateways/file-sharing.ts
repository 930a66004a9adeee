export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharingGateway {
  /** Opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left on the phone. */
  deleteSharedFiles(): void;
}
