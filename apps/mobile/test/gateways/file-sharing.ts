export function createFakeFileSharing() {
  return { shareFile: jest.fn(async () => {}), deleteCachedFiles: jest.fn() };
}
