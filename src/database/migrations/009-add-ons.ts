export const CREATE_ADD_ONS = [
  `CREATE TABLE purchases (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    valid_until INTEGER,
    entitlement TEXT,
    receipt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE consents (
    id TEXT PRIMARY KEY REFERENCES logins ON DELETE CASCADE,
    consent_id TEXT NOT NULL,
    refresh_token TEXT,
    valid_until TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE mandates (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    reference TEXT NOT NULL COLLATE NOCASE,
    name TEXT NOT NULL,
    holder_name TEXT,
    iban TEXT NOT NULL,
    bic TEXT,
    signed_on TEXT NOT NULL,
    scheme TEXT NOT NULL,
    is_one_off INTEGER NOT NULL,
    fee_minor INTEGER,
    last_collected_on TEXT,
    is_revoked INTEGER NOT NULL,
    UNIQUE (account_id, reference)
  ) STRICT`,
];
