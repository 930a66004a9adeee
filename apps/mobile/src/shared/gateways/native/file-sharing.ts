import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingGateway } from '../file-sharing';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeFileSharing: FileSharingGateway = {
  // The file outlives the call, because on Android the receiving app may read it later.
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
