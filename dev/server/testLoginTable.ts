import { BANK_PROFILES } from '../fake-bank/bankProfiles';
import { TEST_LOGINS, TEST_TAN } from '../fake-bank/testLogins';

const COLUMN_WIDTH = 10;

export function formatTestLogins(): string {
  const banks = Object.values(BANK_PROFILES).map(({ name, code }) => `${name} (${code})`);
  const rows = [{ userId: 'Login', pin: 'PIN', description: '' }, ...Object.values(TEST_LOGINS)];
  return [
    `Fake banks: ${banks.join(', ')}. Every TAN is ${TEST_TAN}.`,
    ...rows.map(
      ({ userId, pin, description }) =>
        `  ${userId.padEnd(COLUMN_WIDTH)}${pin.padEnd(COLUMN_WIDTH)}${description}`,
    ),
  ].join('\n');
}
