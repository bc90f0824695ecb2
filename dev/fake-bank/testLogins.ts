export const TEST_PIN = '12345';
export const TEST_TAN = '123456';
export const SLOW_RESPONSE_DELAY_MS = 5000;

export interface TestLogin {
  userId: string;
  pin: string;
  description: string;
}

function defineLogin(userId: string, description: string, pin = TEST_PIN): TestLogin {
  return { userId, pin, description };
}

/** Each login exists at every fake bank. Any other PIN is wrong, and the third wrong one locks. */
export const TEST_LOGINS = {
  standard: defineLogin('demo', 'Ordinary customer'),
  withoutLoginTan: defineLogin('notan', 'The same accounts, without a TAN at login'),
  specialPin: defineLogin('special', 'The PIN contains the FinTS delimiters', "a@+:'?1"),
  tanForFetch: defineLogin('tanfetch', 'Transactions need a TAN and arrive in several pages'),
  locked: defineLogin('locked', 'Locked, reported as warning 3938'),
  htmlPage: defineLogin('html', 'The server answers with an HTML page'),
  bankError: defineLogin('error', 'Fetching transactions fails with error 9010'),
  slow: defineLogin('slow', `Every response takes ${SLOW_RESPONSE_DELAY_MS / 1000} s`),
};
