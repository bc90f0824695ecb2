export const CREATE_ADVISOR_LISTS = [
  `CREATE TABLE advisor_lists (
    id TEXT PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    files TEXT NOT NULL,
    fetched_at INTEGER NOT NULL
  ) STRICT`,
];
