import { BANK_PROFILES } from '../../dev/fake-bank/bankProfiles';
import { IN_PROCESS_ORIGIN } from '../../dev/fake-bank/directory';
import {
  KEY_ACTIVATION_DELAY_MS,
  KEY_FILE_PASSWORD,
  writeSampleKeyFile,
} from '../../dev/fake-bank/testKeys';
import { connectCard, importKeyFile } from '../../src/services/keys/connectKeyLogin';
import { createKeyFile } from '../../src/services/keys/enrolment';
import { connectFurtherAccounts } from '../../src/services/logins/connectLogin';
import { selectAllAccounts } from './bankContext';

// Each function here adds a login and returns its ID.

function buildTarget(bankId = 'musterbank') {
  const { code, name } = BANK_PROFILES[bankId];
  return { bankCode: code, bankName: name, address: `${IN_PROCESS_ORIGIN}/${code}` };
}

async function connectAllAccounts(connect) {
  let loginId;
  await connect({
    selectAccounts: selectAllAccounts,
    onAccountsStored: ({ id }) => (loginId = id),
  });
  return loginId;
}

export async function importSampleKeyFile(context, { bankId, ...overrides } = {}) {
  const content = await writeSampleKeyFile(context.keyCryptography);
  const request = {
    ...buildTarget(bankId),
    content,
    pin: KEY_FILE_PASSWORD,
    shouldSavePin: true,
    ...overrides,
  };
  return connectAllAccounts(options => importKeyFile(context, request, options));
}

export function connectFakeCard(context, { bankId } = {}) {
  return connectAllAccounts(options => connectCard(context, buildTarget(bankId), options));
}

export function enrolKeyFile(context, { bankId, userId = 'newcomer' } = {}) {
  return createKeyFile(context, {
    ...buildTarget(bankId),
    userId,
    customerId: null,
    password: KEY_FILE_PASSWORD,
  });
}

export async function enrolAndActivateKeyFile(context, options) {
  const loginId = await enrolKeyFile(context, options);
  context.clock.advance(KEY_ACTIVATION_DELAY_MS);
  return connectAllAccounts(connectOptions =>
    connectFurtherAccounts(context, loginId, connectOptions),
  );
}
