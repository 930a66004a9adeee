import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingGateway } from '../file-sharing';

const EXPORT_DIRECTORY = 'shared';
/** The Expo modules of these names write to them in the cache directory, on both platforms. */
const MODULE_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const nativeFileSharing: FileSharingGateway = {
  // The file outlives the call, because on Android the receiving app may read it later.
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  deleteCachedFiles() {
    for (const name of [EXPORT_DIRECTORY, ...MODULE_DIRECTORIES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
