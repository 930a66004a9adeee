import type { CreateFormFile } from '@/shared/gateways/form-file';

export const createBrowserFormFile: CreateFormFile = async ({ uri, name, mimeType }) => {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type: mimeType });
};
