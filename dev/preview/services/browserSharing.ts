import { buildMailtoUrl } from '../../../src/platform/mailtoUrl';
import type { SharedFile, Sharing } from '../../../src/platform/sharing';

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A shared file or mail attachment becomes a download. */
export const browserSharing: Sharing = {
  async shareFile(file) {
    downloadFile(file);
    return true;
  },

  async openMailDraft(draft) {
    if (draft.attachment) {
      downloadFile(draft.attachment);
    }
    window.open(buildMailtoUrl(draft));
  },
};
