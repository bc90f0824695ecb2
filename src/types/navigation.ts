import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountType } from './account';
import type { Bank } from './bank';
import type { DebitFormParameters } from './mandate';
import type { ConsentRequest } from './onlineService';
import type { PaymentTemplate } from './paymentTemplate';
import type { PlannedKind } from './plannedPayment';
import type { Timestamp } from './primitives';
import type { ProductId } from './purchase';
import type { RuleCondition } from './rule';
import type { TransactionFilter, TransactionId } from './transaction';

export type LockStackParameters = {
  Welcome: undefined;
  CreatePassword: undefined;
  Unlock: undefined;
  ForgotPassword: undefined;
  RestoreBackup: undefined;
};

export type TabParameters = {
  Accounts: undefined;
  Analysis: undefined;
  Budgets: undefined;
  More: undefined;
};

export type AppStackParameters = {
  Tabs: NavigatorScreenParams<TabParameters> | undefined;

  Settings: undefined;
  ChangePassword: undefined;
  ExchangeRates: undefined;
  Privacy: undefined;
  ReportProblem: undefined;
  Licences: undefined;
  CreateBackup: undefined;
  RestoreBackup: undefined;

  Statements: undefined;
  AccountStatements: { accountId: string };
  StatementViewer: { statementId: string };
  Export: { accountId?: string } | undefined;
  ImportHistory: { accountId?: string } | undefined;
  ImportSepa: undefined;

  Contracts: undefined;
  ContractDetail: { contractId: string };
  ContractEditor: { contractId?: string } | undefined;
  Forecast: undefined;
  NetWorth: undefined;

  AddAccount: undefined;
  /** With `returnsToOrigin`, saving goes back one screen instead of to the tabs. */
  NewAccount: { type: AccountType; returnsToOrigin?: boolean };
  EditAccount: { accountId: string };
  AccountDetail: { accountId: string };
  ArrangeAccounts: undefined;

  BankSearch: undefined;
  BankLogin: { bank: Bank };
  Logins: undefined;
  LoginDetail: { loginId: string };
  OnlineBanks: undefined;
  Consent: ConsentRequest;

  /** `productId` is the add-on that an action needs. `debitForm` opens once nothing is missing. */
  Store: { productId: ProductId; accountId?: string; debitForm?: DebitFormParameters } | undefined;
  DebitForm: DebitFormParameters;
  Mandates: undefined;
  MandateDetail: { accountId: string; mandateId: string };
  MandateEditor: { accountId: string; mandateId?: string };
  MemberImport: { accountId: string };

  Transactions:
    { title?: string; filter?: TransactionFilter; startsSearching?: boolean } | undefined;
  TransactionDetail: { transactionId: TransactionId };
  NewTransaction: { accountId?: string } | undefined;
  EditTransaction: { transactionId: TransactionId };
  SplitEditor: { transactionId: TransactionId };

  /** A new `scannedAt` restarts an open form with `template`. */
  PaymentForm: { template: PaymentTemplate; draftId?: string; scannedAt?: Timestamp };
  PaymentReview: { orderId: string; isAboveForm?: boolean };
  PaymentResult: { orderId: string };
  Orders: undefined;
  AdvisorOrders: undefined;
  PlannedPayments: { kind: PlannedKind };
  ScanGiroCode: { template: PaymentTemplate } | undefined;
  ReceiveMoney: { accountId: string };

  CategoryEditor: { categoryId?: string } | undefined;
  ArrangeCategories: undefined;
  Rules: undefined;
  RuleEditor: { ruleId?: string; condition?: RuleCondition; categoryId?: string } | undefined;
};

type RouteParameters = LockStackParameters & AppStackParameters;

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParameters {}
  }
}
