import { Directory, File, Paths } from 'expo-file-system';

import { nativeFileSharing } from './file-sharing';

function createCachedFile(directoryName) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'file');
  file.create();
  return file;
}

it.each(['shared', 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
  'deletes the files in the cache directory %s',
  (directoryName) => {
    const file = createCachedFile(directoryName);
    expect(file.exists).toBe(true);

    nativeFileSharing.deleteCachedFiles();

    expect(file.exists).toBe(false);
  },
);

it("keeps other modules' cached files", () => {
  const file = createCachedFile('fonts');

  nativeFileSharing.deleteCachedFiles();

  expect(file.exists).toBe(true);
});
