import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from '@/shared/gateways/form-file';

// An area limit keeps a long receipt legible, which a limit on the longer side would not.
const MAX_UPLOAD_PIXELS = 4_000_000;
const JPEG_QUALITY = 0.75;

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Needs no permission. Resolves to null if the user closes the picker. */
export async function pickPhoto(): Promise<Photo | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0] ?? null;
}

/** Re-encoding also removes the photo's EXIF metadata, including its location. */
export async function compressPhoto({ uri, width, height }: Photo): Promise<LocalFile> {
  const scale = Math.sqrt(MAX_UPLOAD_PIXELS / (width * height));
  const context = ImageManipulator.manipulate(uri);
  if (scale < 1) context.resize({ width: Math.floor(width * scale) });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: result.uri, name: 'receipt.jpg', mimeType: 'image/jpeg' };
}
