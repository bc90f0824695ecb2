import { insertGroup, listGroups } from '../src/database/groupRepository';
import type { AppServices } from '../src/platform/appServices';
import { insertStarterData } from '../src/services/categories/insertStarterData';
import {
  createAppContext,
  getUnlockedContext,
  type UnlockedContext,
} from '../src/services/context';
import { createBankAccess } from '../src/services/logins/bankAccess';
import { connectLogin } from '../src/services/logins/connectLogin';
import { createVault } from '../src/services/vault/createVault';
import type { AccountType } from '../src/types/account';
import type { Language } from '../src/types/primitives';
import { SAMPLE_PASSWORD } from './devEnvironment';
import { BANK_PROFILES } from './fake-bank/bankProfiles';
import { TEST_LOGINS } from './fake-bank/testLogins';

const EVERYDAY_ACCOUNT_TYPES: AccountType[] = ['current', 'creditCard', 'foreignCurrency'];
const CLUB_GROUP_NAMES: Record<Language, string> = { de: 'Verein', en: 'Club' };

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
    { ...context, ...createBankAccess() },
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

async function connectFakeBanks(context: UnlockedContext, language: Language): Promise<void> {
  const [everydayGroup, savingsGroup] = await listGroups(context.database, 'account');
  const clubGroup = await insertGroup(context.database, 'account', CLUB_GROUP_NAMES[language]);
  const getHouseholdGroupId = (type: AccountType): string =>
    EVERYDAY_ACCOUNT_TYPES.includes(type) ? everydayGroup.id : savingsGroup.id;

  await connectBank(context, BANK_PROFILES.musterbank.code, getHouseholdGroupId);
  await connectBank(context, BANK_PROFILES.nordbank.code, getHouseholdGroupId);
  await connectBank(context, BANK_PROFILES.buergerbank.code, () => clubGroup.id);
}

/** Does what a new user would: sets a password, connects the fake banks and enables biometrics. */
export async function createSampleVault(services: AppServices): Promise<void> {
  const context = createAppContext(services);
  const language = services.deviceLocale.getLanguageTag().startsWith('de') ? 'de' : 'en';
  await createVault(context, SAMPLE_PASSWORD, database => insertStarterData(database, language));
  try {
    await connectFakeBanks(getUnlockedContext(context), language);
    await context.keystore.saveKey(context.session.getVault().key, {
      title: 'Kontor',
      cancelLabel: 'Cancel',
    });
  } finally {
    await context.session.closeVault();
  }
}
