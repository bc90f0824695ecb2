export const CREATE_ACCOUNTS = [
  `CREATE TABLE account_groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_index INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    login_id TEXT REFERENCES logins ON DELETE SET NULL,
    group_id TEXT REFERENCES account_groups ON DELETE SET NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    currency TEXT NOT NULL,
    iban TEXT,
    bic TEXT,
    bank_name TEXT,
    bank_code TEXT,
    number TEXT,
    subaccount TEXT NOT NULL,
    holder_name TEXT,
    creditor_id TEXT,
    is_manual INTEGER NOT NULL,
    opening_balance_minor INTEGER NOT NULL,
    balance_minor INTEGER NOT NULL,
    balance_updated_at INTEGER,
    available_minor INTEGER,
    credit_line_minor INTEGER,
    fetched_through_date TEXT,
    is_archived INTEGER NOT NULL,
    sort_index INTEGER NOT NULL,
    UNIQUE (bank_code, number, subaccount)
  ) STRICT`,
  `CREATE TRIGGER apply_opening_balance AFTER UPDATE OF opening_balance_minor ON accounts
  WHEN new.is_manual BEGIN
    UPDATE accounts
    SET balance_minor = balance_minor + new.opening_balance_minor - old.opening_balance_minor
    WHERE id = new.id;
  END`,
  `CREATE TABLE balance_snapshots (
    id INTEGER PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    date TEXT NOT NULL,
    balance_minor INTEGER NOT NULL,
    last_transaction_id INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX balance_snapshots_by_account ON balance_snapshots (account_id, date)',
  `CREATE TABLE holdings (
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    name TEXT NOT NULL,
    isin TEXT,
    wkn TEXT,
    quantity REAL NOT NULL,
    price REAL,
    price_currency TEXT,
    is_percentage_price INTEGER NOT NULL,
    price_date TEXT,
    purchase_price REAL,
    value_minor INTEGER NOT NULL,
    currency TEXT NOT NULL
  ) STRICT`,
];
