import type { BiometryType } from '../../platform/biometrics';
import type { IconName } from '../icons/Icon';

export function getBiometryIcon(type: BiometryType): IconName {
  return type === 'faceId' ? 'scan-face' : 'fingerprint-pattern';
}
