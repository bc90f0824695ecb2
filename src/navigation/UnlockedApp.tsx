import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAutoLock } from '../hooks/useAutoLock';
import { AppStack } from './AppStack';

/** The screens, and what runs beside them for as long as the app is unlocked. */
export function UnlockedApp(): ReactElement {
  const recordActivity = useAutoLock();
  return (
    <View style={styles.root} onTouchStart={recordActivity}>
      <AppStack />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
