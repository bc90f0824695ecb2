import ReactNativeBiometrics from 'react-native-biometrics';
import { deviceBiometrics } from './deviceBiometrics';

describe('getBiometryType', () => {
  it.each([
    [{ available: true, biometryType: 'FaceID' }, 'faceId'],
    [{ available: true, biometryType: 'TouchID' }, 'touchId'],
    [{ available: true, biometryType: 'Biometrics' }, 'biometrics'],
    [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
  ])('maps %j to %s', async (sensor, expectedType) => {
    jest.spyOn(ReactNativeBiometrics.prototype, 'isSensorAvailable').mockResolvedValue(sensor);

    expect(await deviceBiometrics.getBiometryType()).toBe(expectedType);
  });
});
