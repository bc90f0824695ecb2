export const CREATE_CATEGORIES = [
  `CREATE TABLE category_groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sort_index INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    group_id TEXT REFERENCES category_groups ON DELETE SET NULL,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    colour TEXT NOT NULL,
    budget TEXT,
    sort_index INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE rules (
    id TEXT PRIMARY KEY,
    field TEXT NOT NULL,
    operator TEXT NOT NULL,
    value TEXT NOT NULL,
    category_id TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
    priority INTEGER NOT NULL,
    is_enabled INTEGER NOT NULL
  ) STRICT`,
];
