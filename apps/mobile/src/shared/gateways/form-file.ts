export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Returns the value that `FormData.append` needs to upload `file`. */
export type CreateFormFile = (file: LocalFile) => Promise<Blob>;
