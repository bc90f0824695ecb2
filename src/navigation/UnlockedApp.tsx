import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BankPromptHost } from '../components/tan/BankPromptHost';
import { useEntitlementRenewal } from '../hooks/useAddOns';
import { useAutoLock } from '../hooks/useAutoLock';
import { useAutomaticRefresh } from '../hooks/useBankRefresh';
import { AppStack } from './AppStack';

/** The screens, and what runs beside them for as long as the app is unlocked. */
export function UnlockedApp(): ReactElement {
  const recordActivity = useAutoLock();
  useAutomaticRefresh();
  useEntitlementRenewal();
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={recordActivity}>
      <BankPromptHost>
        <AppStack />
      </BankPromptHost>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
