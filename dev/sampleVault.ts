import { insertGroup, listGroups } from '../src/database/groupRepository';
import { listLogins } from '../src/database/loginRepository';
import type { AppServices } from '../src/platform/appServices';
import { addAccounts } from '../src/services/accounts/manageAccounts';
import { insertStarterData } from '../src/services/categories/insertStarterData';
import {
  createAppContext,
  getUnlockedContext,
  type UnlockedContext,
} from '../src/services/context';
import { connectLogin } from '../src/services/logins/connectLogin';
import type { PromptQueue } from '../src/services/logins/promptQueue';
import { resolveLanguage } from '../src/services/preferences/preferences';
import { syncLogin } from '../src/services/sync/syncLogin';
import { createVault } from '../src/services/vault/createVault';
import type { AccountType } from '../src/types/account';
import type { Language } from '../src/types/primitives';
import { SAMPLE_PASSWORD } from './devEnvironment';
import { BANK_PROFILES } from './fake-bank/bankProfiles';
import { TEST_LOGINS } from './fake-bank/testLogins';
import { addSampleBudgets } from './sampleBudgets';

const EVERYDAY_ACCOUNT_TYPES: AccountType[] = ['current', 'creditCard', 'foreignCurrency'];
const CASH_ACCOUNT_NAMES: Record<Language, string> = { de: 'Geldbörse', en: 'Wallet' };
const CLUB_GROUP_NAMES: Record<Language, string> = { de: 'Verein', en: 'Club' };

/** Selects the first TAN method and medium. Any other question is unexpected and cancels. */
function answerPrompts(promptQueue: PromptQueue): void {
  for (const prompt of promptQueue.getPrompts()) {
    if (prompt.kind === 'tanMethod') {
      prompt.submit(prompt.methods[0].id);
    } else if (prompt.kind === 'tanMedium') {
      prompt.submit(prompt.mediumNames[0]);
    } else {
      prompt.cancel();
    }
  }
}

async function connectBank(
  context: UnlockedContext,
  bankCode: string,
  getGroupId: (type: AccountType) => string,
): Promise<void> {
  const bank = context.bankDirectory.findBank(bankCode);
  if (!bank?.fintsUrl) {
    throw new Error(`The directory has no address for bankCode ${bankCode}`);
  }
  const { userId, pin } = TEST_LOGINS.withoutLoginTan;
  const { accountFailures } = await connectLogin(
    context,
    {
      bankCode,
      bankName: bank.name,
      address: bank.fintsUrl,
      userId,
      customerId: null,
      pin,
      shouldSavePin: true,
    },
    {
      selectAccounts: async accounts =>
        accounts.map(account => ({ ...account, groupId: getGroupId(account.type) })),
    },
  );
  if (accountFailures.length > 0) {
    throw new Error(`Fetching from ${bank.name} failed: ${JSON.stringify(accountFailures)}`);
  }
}

async function addSampleAccounts(context: UnlockedContext, language: Language): Promise<void> {
  const [everydayGroup, savingsGroup] = await listGroups(context.database, 'account');
  const clubGroup = await insertGroup(context.database, 'account', CLUB_GROUP_NAMES[language]);
  const getHouseholdGroupId = (type: AccountType): string =>
    EVERYDAY_ACCOUNT_TYPES.includes(type) ? everydayGroup.id : savingsGroup.id;

  await connectBank(context, BANK_PROFILES.musterbank.code, getHouseholdGroupId);
  // Reconciliation needs a second balance.
  const [firstLogin] = await listLogins(context.database);
  await syncLogin(context, firstLogin.id);
  await connectBank(context, BANK_PROFILES.nordbank.code, getHouseholdGroupId);
  await connectBank(context, BANK_PROFILES.buergerbank.code, () => clubGroup.id);
  await addAccounts(context.database, [
    {
      name: CASH_ACCOUNT_NAMES[language],
      type: 'cash',
      currency: 'EUR',
      isManual: true,
      openingBalanceMinor: 100_00,
      groupId: everydayGroup.id,
    },
  ]);
}

/** Does what a new user would: sets a password, connects the fake banks and enables biometrics. */
export async function createSampleVault(services: AppServices): Promise<void> {
  const context = createAppContext(services);
  const language = resolveLanguage('system', services.deviceLocale.getLanguageTag());
  context.promptQueue.subscribe(() => answerPrompts(context.promptQueue));
  await createVault(context, SAMPLE_PASSWORD, database => insertStarterData(database, language));
  try {
    await addSampleAccounts(getUnlockedContext(context), language);
    await addSampleBudgets(getUnlockedContext(context));
    await context.keystore.saveKey(context.session.getVault().key, {
      title: 'Kontor',
      cancelLabel: 'Cancel',
    });
  } finally {
    await context.session.closeVault();
  }
}
