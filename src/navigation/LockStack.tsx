import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { CreatePasswordScreen } from '../screens/unlock/CreatePasswordScreen';
import { ForgotPasswordScreen } from '../screens/unlock/ForgotPasswordScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { WelcomeScreen } from '../screens/unlock/WelcomeScreen';
import type { LockStackParameters } from '../types/navigation';

const Stack = createNativeStackNavigator<LockStackParameters>();

export function LockStack({ isFirstRun }: { isFirstRun: boolean }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={isFirstRun ? 'Welcome' : 'Unlock'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CreatePassword" component={CreatePasswordScreen} />
      <Stack.Screen name="Unlock" component={UnlockScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    </Stack.Navigator>
  );
}
