import type { DocumentPicker } from '../../../src/platform/documentPicker';
import { assertFileSize } from '../../../src/platform/fileSizeLimit';

function showFileDialog(): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickFile(maxByteCount) {
    const file = await showFileDialog();
    if (!file) {
      return null;
    }
    assertFileSize(file.size, maxByteCount);
    return { name: file.name, content: new Uint8Array(await file.arrayBuffer()) };
  },
};
