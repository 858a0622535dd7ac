import type { SharingService } from '@/services/device/sharing';

export function downloadUri(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Desktop browsers have no share sheet, so shared content is downloaded. */
export const browserSharingService: SharingService = {
  sharePdf: async (uri, title) => downloadUri(uri, title),
  shareText: async (text) => downloadUri(URL.createObjectURL(new Blob([text])), 'rozeta.txt'),
};
