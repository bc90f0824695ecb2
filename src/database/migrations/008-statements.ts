export const CREATE_STATEMENTS = [
  `CREATE TABLE statements (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    year INTEGER NOT NULL,
    number INTEGER,
    period TEXT,
    file_ref TEXT NOT NULL UNIQUE,
    is_read INTEGER NOT NULL,
    fetched_at INTEGER NOT NULL
  ) STRICT`,
];
