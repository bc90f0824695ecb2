import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { files } from '../../../test/mocks/reactNativeFs';
import { deviceDocumentPicker } from './deviceDocumentPicker';

jest.mock('react-native-fs', () => require('../../../test/mocks/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  };
});

const SELECTION = { uri: 'file:///inbox/Ums%C3%A4tze%201.csv', name: 'Umsätze 1.csv', size: 3 };

describe('pickFile', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    files.clear();
    files.set('/inbox/Umsätze 1.csv', 'AQID');
    pick.mockResolvedValue([SELECTION]);
    keepLocalCopy.mockReset().mockImplementation(async () => {
      files.set('/caches/1/import', 'AQID');
      return [{ status: 'success', localUri: 'file:///caches/1/import' }];
    });
  });

  it('returns the name and content', async () => {
    expect(await deviceDocumentPicker.pickFile(3)).toEqual({
      name: 'Umsätze 1.csv',
      content: Uint8Array.of(1, 2, 3),
    });
  });

  it.each([
    ['read', 3],
    ['refused', 2],
  ])('leaves no copy of a file that was %s', async (_outcome, maxByteCount) => {
    await Promise.allSettled([deviceDocumentPicker.pickFile(maxByteCount)]);

    expect(files.size).toBe(0);
  });

  it("keeps the user's original on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await deviceDocumentPicker.pickFile(3);

    expect([...files.keys()]).toEqual(['/inbox/Umsätze 1.csv']);
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await deviceDocumentPicker.pickFile(3)).toBeNull();
  });

  it('refuses a large file before copying it', async () => {
    await expect(deviceDocumentPicker.pickFile(2)).rejects.toMatchObject({
      code: 'platform.fileTooLarge',
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses a large file whose provider reports no size', async () => {
    pick.mockResolvedValue([{ ...SELECTION, size: null }]);

    await expect(deviceDocumentPicker.pickFile(2)).rejects.toMatchObject({
      code: 'platform.fileTooLarge',
    });
  });

  it('reports a file that cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

    await expect(deviceDocumentPicker.pickFile(3)).rejects.toMatchObject({
      code: 'platform.fileUnreadable',
    });
  });
});
