export const CREATE_CONTRACTS = [
  `CREATE TABLE contracts (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    status TEXT NOT NULL,
    name TEXT NOT NULL,
    amount_minor INTEGER NOT NULL,
    interval_months INTEGER NOT NULL,
    next_date TEXT NOT NULL,
    category_id TEXT REFERENCES categories ON DELETE SET NULL,
    last_payment TEXT
  ) STRICT`,
];
