export function createFakeFileSharing() {
  return { shareFile: jest.fn(async () => {}), deleteSharedFiles: jest.fn() };
}
