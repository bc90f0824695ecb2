export const CREATE_LOGINS = [
  `CREATE TABLE logins (
    id TEXT PRIMARY KEY,
    bank_code TEXT NOT NULL,
    bank_name TEXT NOT NULL,
    address TEXT NOT NULL,
    user_id TEXT NOT NULL,
    customer_id TEXT,
    security_method TEXT NOT NULL,
    pin TEXT,
    key_file_ref TEXT,
    client_state TEXT NOT NULL,
    status TEXT NOT NULL,
    last_error TEXT,
    last_sync_at INTEGER,
    is_auto_refresh_enabled INTEGER NOT NULL
  ) STRICT`,
];
