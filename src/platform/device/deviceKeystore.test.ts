import {
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { deviceKeystore } from './deviceKeystore';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

const KEY = Uint8Array.of(0x01, 0xff);
const PROMPT = { title: 'Unlock Kontor', cancelLabel: 'Cancel' };

beforeEach(() => jest.clearAllMocks());

describe('saveKey', () => {
  it('binds the key to this device and its enrolled biometrics', async () => {
    await deviceKeystore.saveKey(KEY, PROMPT);

    expect(setGenericPassword).toHaveBeenCalledWith(
      'kontor',
      '01ff',
      expect.objectContaining({
        accessControl: 'BiometryCurrentSet',
        accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
        storage: 'KeystoreAESGCM',
      }),
    );
  });

  it('reports a dismissed prompt as cancelled', async () => {
    setGenericPassword.mockRejectedValueOnce({ code: ERROR_CODE.AUTH_CANCELED });

    await expect(deviceKeystore.saveKey(KEY, PROMPT)).rejects.toMatchObject({
      code: 'common.cancelled',
    });
  });
});

describe('loadKey', () => {
  it('returns the stored key', async () => {
    getGenericPassword.mockResolvedValueOnce({ password: '01ff' });

    expect(await deviceKeystore.loadKey(PROMPT)).toEqual(KEY);
  });

  it('keeps the key when the user cancels', async () => {
    getGenericPassword.mockRejectedValueOnce({ code: ERROR_CODE.AUTH_CANCELED });

    expect(await deviceKeystore.loadKey(PROMPT)).toBeNull();
    expect(resetGenericPassword).not.toHaveBeenCalled();
  });

  it('removes a key that the system has invalidated', async () => {
    getGenericPassword.mockRejectedValueOnce({ code: ERROR_CODE.AUTH_INVALIDATED });

    expect(await deviceKeystore.loadKey(PROMPT)).toBeNull();
    expect(resetGenericPassword).toHaveBeenCalled();
  });

  it('reports a locked sensor', async () => {
    getGenericPassword.mockRejectedValueOnce({ code: ERROR_CODE.BIOMETRIC_LOCKOUT });

    await expect(deviceKeystore.loadKey(PROMPT)).rejects.toMatchObject({
      code: 'platform.biometricsUnavailable',
    });
  });
});
