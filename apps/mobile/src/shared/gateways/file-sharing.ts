export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileSharingGateway {
  /** Opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the app's copies of exports, picked statements and receipt photos. */
  deleteCachedFiles(): void;
}
