export const CREATE_PAYMENTS = [
  // `payload` is last, so that listing orders does not read its overflow pages.
  `CREATE TABLE payment_orders (
    id TEXT PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind TEXT NOT NULL,
    status TEXT NOT NULL,
    reference TEXT NOT NULL UNIQUE,
    source_key TEXT,
    execute_on TEXT,
    counterparty_name TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    amount_minor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    bank_message TEXT,
    error TEXT,
    resolved_by TEXT,
    is_restored INTEGER NOT NULL,
    is_verifiable_by_list INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    submitted_at INTEGER,
    payload TEXT NOT NULL
  ) STRICT`,
  `CREATE TRIGGER forbid_return_to_draft BEFORE UPDATE OF status ON payment_orders
  WHEN new.status = 'draft' AND old.status <> 'draft' BEGIN
    SELECT RAISE(ABORT, 'a submitted order cannot become a draft');
  END`,
  `CREATE TABLE planned_payments (
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind TEXT NOT NULL,
    payment TEXT NOT NULL
  ) STRICT`,
];
