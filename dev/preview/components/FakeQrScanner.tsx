import { useState, type ReactElement } from 'react';
import { Button, StyleSheet, TextInput, View } from 'react-native';
import type { QrScannerProps } from '../../../src/types/platformComponents';

const SAMPLE_GIROCODE = [
  'BCD',
  '002',
  '1',
  'SCT',
  '',
  'Malerbetrieb Krüger GmbH',
  'DE89370400440532013000',
  'EUR486.50',
  '',
  '',
  'Rechnung 1042',
].join('\n');

/** Stands in for the camera: reports the typed text as the content of a QR code. */
export function FakeQrScanner({ onScan, onUnavailable }: QrScannerProps): ReactElement {
  const [text, setText] = useState(SAMPLE_GIROCODE);
  return (
    <View style={styles.container}>
      <TextInput
        accessibilityLabel="QR code content"
        multiline
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Button title="Simulate scan" color="#14665D" onPress={() => onScan(text)} />
      <Button title="Simulate denied access" color="#33453F" onPress={onUnavailable} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: 8, padding: 48, backgroundColor: '#0B1512' },
  input: { height: 180, color: '#ECF2EF', fontFamily: 'SplineSansMono-Medium', fontSize: 12 },
});
