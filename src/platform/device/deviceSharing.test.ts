import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { files } from '../../../test/mocks/reactNativeFs';
import { ANDROID_RETENTION_MS, createDeviceSharing } from './deviceSharing';

jest.mock('react-native-fs', () => require('../../../test/mocks/reactNativeFs'));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn() },
  Social: { Email: 'email' },
}));

const FILE = { name: 'Umsätze 3/2026.csv', mimeType: 'text/csv', content: Uint8Array.of(1, 2, 3) };
const DRAFT = { recipient: 'support@kontor.example', subject: 'A & B', body: 'Line 1\nLine 2' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  files.clear();
  Share.open.mockReset().mockResolvedValue({ success: true });
});

describe('shareFile', () => {
  it('passes the URL of a copy to the share sheet', async () => {
    let sharedContent;
    Share.open.mockImplementation(async ({ url }) => {
      sharedContent = files.get(decodeURIComponent(url.replace('file://', '')));
      return { success: true };
    });

    await createDeviceSharing().shareFile(FILE);

    expect(sharedContent).toBe('AQID');
  });

  it('returns false when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await createDeviceSharing().shareFile(FILE)).toBe(false);
  });

  it('deletes the copy at once on iOS', async () => {
    await createDeviceSharing().shareFile(FILE);

    expect(files.size).toBe(0);
  });

  it('deletes the copy only after the retention time on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createDeviceSharing().shareFile(FILE);
    expect(files.size).toBe(1);

    await jest.advanceTimersByTimeAsync(ANDROID_RETENTION_MS);
    expect(files.size).toBe(0);
  });

  it('deletes the copies of an earlier process', async () => {
    files.set('/caches/shared/1/export.csv', 'AQID');

    createDeviceSharing();
    await jest.runAllTimersAsync();

    expect(files.size).toBe(0);
  });
});

describe('openMailDraft', () => {
  it('opens a mailto URL for a draft without an attachment', async () => {
    await createDeviceSharing().openMailDraft(DRAFT);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:support@kontor.example?subject=A%20%26%20B&body=Line%201%0ALine%202',
    );
  });

  it('names the recipient when there is no mail app', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

    await expect(createDeviceSharing().openMailDraft(DRAFT)).rejects.toMatchObject({
      code: 'platform.mailUnavailable',
      parameters: { recipient: DRAFT.recipient },
    });
  });

  it('falls back to the share sheet when Apple Mail has no account', async () => {
    Share.shareSingle.mockRejectedValueOnce(new Error('Mail services are not available.'));

    await createDeviceSharing().openMailDraft({ ...DRAFT, attachment: FILE });

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining(DRAFT.recipient) }),
    );
  });

  it('offers every mail app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createDeviceSharing().openMailDraft({ ...DRAFT, attachment: FILE });

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ email: DRAFT.recipient, type: 'message/rfc822' }),
    );
  });
});
