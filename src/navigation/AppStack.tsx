import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountDetailScreen } from '../screens/accounts/AccountDetailScreen';
import { EditAccountScreen, NewAccountScreen } from '../screens/accounts/AccountEditorScreens';
import { AddAccountScreen } from '../screens/accounts/AddAccountScreen';
import { ArrangeAccountsScreen } from '../screens/accounts/ArrangeAccountsScreen';
import type { AppStackParameters } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<AppStackParameters>();

export function AppStack(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="AddAccount" component={AddAccountScreen} />
      <Stack.Screen name="NewAccount" component={NewAccountScreen} />
      <Stack.Screen name="EditAccount" component={EditAccountScreen} />
      <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
      <Stack.Screen name="ArrangeAccounts" component={ArrangeAccountsScreen} />
    </Stack.Navigator>
  );
}
