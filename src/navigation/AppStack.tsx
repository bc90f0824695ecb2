import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountDetailScreen } from '../screens/accounts/AccountDetailScreen';
import { EditAccountScreen, NewAccountScreen } from '../screens/accounts/AccountEditorScreens';
import { AddAccountScreen } from '../screens/accounts/AddAccountScreen';
import { ArrangeAccountsScreen } from '../screens/accounts/ArrangeAccountsScreen';
import { CreateBackupScreen } from '../screens/backup/CreateBackupScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { ArrangeCategoriesScreen } from '../screens/categories/ArrangeCategoriesScreen';
import { CategoryEditorScreen } from '../screens/categories/CategoryEditorScreen';
import { DebitFormScreen } from '../screens/debits/DebitFormScreen';
import { MandateDetailScreen } from '../screens/debits/MandateDetailScreen';
import { MandateEditorScreen } from '../screens/debits/MandateEditorScreen';
import { MandatesScreen } from '../screens/debits/MandatesScreen';
import { MemberImportScreen } from '../screens/debits/MemberImportScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportHistoryScreen } from '../screens/import/ImportHistoryScreen';
import { ImportSepaScreen } from '../screens/import/ImportSepaScreen';
import { ContractDetailScreen } from '../screens/insights/ContractDetailScreen';
import { ContractEditorScreen } from '../screens/insights/ContractEditorScreen';
import { ContractsScreen } from '../screens/insights/ContractsScreen';
import { ForecastScreen } from '../screens/insights/ForecastScreen';
import { NetWorthScreen } from '../screens/insights/NetWorthScreen';
import { BankLoginScreen } from '../screens/logins/BankLoginScreen';
import { BankSearchScreen } from '../screens/logins/BankSearchScreen';
import { LoginDetailScreen } from '../screens/logins/LoginDetailScreen';
import { LoginsScreen } from '../screens/logins/LoginsScreen';
import { ConsentScreen } from '../screens/onlineService/ConsentScreen';
import { OnlineBanksScreen } from '../screens/onlineService/OnlineBanksScreen';
import { OrdersScreen } from '../screens/payments/OrdersScreen';
import { PaymentFormScreen } from '../screens/payments/PaymentFormScreen';
import { PaymentResultScreen } from '../screens/payments/PaymentResultScreen';
import { PaymentReviewScreen } from '../screens/payments/PaymentReviewScreen';
import { AdvisorOrdersScreen } from '../screens/payments/AdvisorOrdersScreen';
import { PlannedPaymentsScreen } from '../screens/payments/PlannedPaymentsScreen';
import { ReceiveMoneyScreen } from '../screens/payments/ReceiveMoneyScreen';
import { ScanGiroCodeScreen } from '../screens/payments/ScanGiroCodeScreen';
import { RuleEditorScreen } from '../screens/rules/RuleEditorScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { ExchangeRatesScreen } from '../screens/settings/ExchangeRatesScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ReportProblemScreen } from '../screens/settings/ReportProblemScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AccountStatementsScreen } from '../screens/statements/AccountStatementsScreen';
import { StatementsScreen } from '../screens/statements/StatementsScreen';
import { StatementViewerScreen } from '../screens/statements/StatementViewerScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import {
  EditTransactionScreen,
  NewTransactionScreen,
} from '../screens/transactions/ManualTransactionScreens';
import { SplitEditorScreen } from '../screens/transactions/SplitEditorScreen';
import { TransactionDetailScreen } from '../screens/transactions/TransactionDetailScreen';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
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

      <Stack.Screen name="BankSearch" component={BankSearchScreen} />
      <Stack.Screen name="BankLogin" component={BankLoginScreen} />
      <Stack.Screen name="Logins" component={LoginsScreen} />
      <Stack.Screen name="LoginDetail" component={LoginDetailScreen} />
      <Stack.Screen name="OnlineBanks" component={OnlineBanksScreen} />
      <Stack.Screen name="Consent" component={ConsentScreen} />

      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="DebitForm" component={DebitFormScreen} />
      <Stack.Screen name="Mandates" component={MandatesScreen} />
      <Stack.Screen name="MandateDetail" component={MandateDetailScreen} />
      <Stack.Screen name="MandateEditor" component={MandateEditorScreen} />
      <Stack.Screen name="MemberImport" component={MemberImportScreen} />

      <Stack.Screen name="Transactions" component={TransactionsScreen} />
      <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
      <Stack.Screen name="NewTransaction" component={NewTransactionScreen} />
      <Stack.Screen name="EditTransaction" component={EditTransactionScreen} />
      <Stack.Screen name="SplitEditor" component={SplitEditorScreen} />

      <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
      <Stack.Screen name="PaymentReview" component={PaymentReviewScreen} />
      <Stack.Screen name="PaymentResult" component={PaymentResultScreen} />
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="AdvisorOrders" component={AdvisorOrdersScreen} />
      <Stack.Screen name="PlannedPayments" component={PlannedPaymentsScreen} />
      <Stack.Screen name="ScanGiroCode" component={ScanGiroCodeScreen} />
      <Stack.Screen name="ReceiveMoney" component={ReceiveMoneyScreen} />

      <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
      <Stack.Screen name="ArrangeCategories" component={ArrangeCategoriesScreen} />
      <Stack.Screen name="Rules" component={RulesScreen} />
      <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />

      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ExchangeRates" component={ExchangeRatesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />

      <Stack.Screen name="Contracts" component={ContractsScreen} />
      <Stack.Screen name="ContractDetail" component={ContractDetailScreen} />
      <Stack.Screen name="ContractEditor" component={ContractEditorScreen} />
      <Stack.Screen name="Forecast" component={ForecastScreen} />
      <Stack.Screen name="NetWorth" component={NetWorthScreen} />

      <Stack.Screen name="Statements" component={StatementsScreen} />
      <Stack.Screen name="AccountStatements" component={AccountStatementsScreen} />
      <Stack.Screen name="StatementViewer" component={StatementViewerScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
      <Stack.Screen name="ImportSepa" component={ImportSepaScreen} />
      <Stack.Screen name="CreateBackup" component={CreateBackupScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
    </Stack.Navigator>
  );
}
