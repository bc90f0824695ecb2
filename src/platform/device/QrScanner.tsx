import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { QrScannerProps } from '../../types/platformComponents';

const CODE_FORMATS: CodeFormat[] = ['qr'];
const SCAN_INTERVAL_MS = 1500;

async function requestCameraAccess(): Promise<boolean> {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  const status = await request(permission).catch(() => RESULTS.UNAVAILABLE);
  return status === RESULTS.GRANTED;
}

export function QrScanner({ onScan, onUnavailable }: QrScannerProps): ReactElement | null {
  const [hasAccess, setHasAccess] = useState<boolean | null>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    requestCameraAccess().then(setHasAccess);
  }, []);

  useEffect(() => {
    if (hasAccess === false) {
      reportUnavailable();
    }
  }, [hasAccess]);

  if (!hasAccess) {
    return null;
  }
  return (
    <Camera
      cameraType={CameraType.Back}
      scanBarcode
      allowedBarcodeTypes={CODE_FORMATS}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={event => onScan(event.nativeEvent.codeStringValue)}
      onError={onUnavailable}
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
