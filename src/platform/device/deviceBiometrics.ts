import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';

const BIOMETRY_TYPES = { FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'biometrics' } as const;

export const deviceBiometrics: Biometrics = {
  async getBiometryType() {
    const { available, biometryType } = await new ReactNativeBiometrics().isSensorAvailable();
    return available && biometryType ? BIOMETRY_TYPES[biometryType] : null;
  },
};
