import type { FileSharer, SharedFile } from '@Services/FileSharer';

/** Replaces the share sheet with a download. */
export class BrowserFileSharer implements FileSharer {
  async shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  }

  shareText(text: string): Promise<void> {
    return this.shareFile({ fileName: 'Noonward.txt', mimeType: 'text/plain', content: text });
  }
}
