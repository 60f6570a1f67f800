import type { SharedFile, Sharing } from '@/lib/services/services';

import { fetchWhenOnline } from './network';

function downloadFile({ name, mimeType }: SharedFile, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

/** The browser has no share sheet, so everything shared or printed becomes a download. */
export const previewSharing: Sharing = {
  shareText: async (text) => downloadFile({ name: 'message.txt', mimeType: 'text/plain' }, text),
  shareBytes: async (file, bytes) => downloadFile(file, new Uint8Array(bytes)),
  async shareDownload(file, url, headers) {
    const response = await fetchWhenOnline(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}.`);
    downloadFile(file, await response.blob());
  },
  shareHtmlAsPdf: async (name, html) => downloadFile({ name: `${name}.html`, mimeType: 'text/html' }, html),
  printHtml: async (html) => downloadFile({ name: 'print.html', mimeType: 'text/html' }, html),
  removeSharedFiles() {},
};
