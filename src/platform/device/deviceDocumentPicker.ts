import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { readFile, stat } from 'react-native-fs';
import { KontorError } from '../../domain/errors';
import type { DocumentPicker } from '../documentPicker';
import { assertFileSize } from '../fileSizeLimit';
import { removePath } from './dataDirectory';

function getFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function showPicker(): Promise<DocumentPickerResponse | null> {
  try {
    const [selection] = await pick({ mode: 'import' });
    return selection;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** A content provider may report no size, so the size is checked again on a local copy. */
async function readLocalCopy(uri: string, maxByteCount: number): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new KontorError('platform.fileUnreadable', 'keepLocalCopy failed for the picked file');
  }
  const copyPath = getFilePath(copy.localUri);
  try {
    assertFileSize((await stat(copyPath)).size, maxByteCount);
    return fromBase64(await readFile(copyPath, 'base64'));
  } finally {
    await removePath(copyPath);
  }
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickFile(maxByteCount) {
    const selection = await showPicker();
    if (!selection) {
      return null;
    }
    try {
      assertFileSize(selection.size ?? 0, maxByteCount);
      return {
        name: selection.name ?? '',
        content: await readLocalCopy(selection.uri, maxByteCount),
      };
    } finally {
      // In import mode, iOS returns a copy in the app's inbox. Android returns the original.
      if (Platform.OS === 'ios') {
        await removePath(getFilePath(selection.uri));
      }
    }
  },
};
