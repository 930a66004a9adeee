import type { FileSharingGateway } from '@/shared/gateways/file-sharing';

const objectUrls: string[] = [];

/** A download simulates the share sheet. */
export const browserFileSharing: FileSharingGateway = {
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },

  deleteCachedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
