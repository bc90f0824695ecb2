export const CREATE_SETTINGS = [
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE rate_overrides (
    currency TEXT PRIMARY KEY,
    per_usd REAL NOT NULL CHECK (per_usd > 0),
    date TEXT NOT NULL
  ) STRICT`,
];
