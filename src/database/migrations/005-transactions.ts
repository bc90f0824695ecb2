function buildBalanceUpdate(operator: '+' | '-', row: 'new' | 'old'): string {
  return `UPDATE accounts SET balance_minor = balance_minor ${operator} ${row}.amount_minor
    WHERE id = ${row}.account_id AND is_manual
      AND currency = ${row}.currency AND ${row}.status = 'booked';`;
}

// Lines change only while `has_splits` is cleared, and setting it again checks their sum.
function buildSplitGuard(name: string, event: string, row: 'new' | 'old'): string {
  return `CREATE TRIGGER ${name} BEFORE ${event} ON splits
  WHEN (SELECT has_splits FROM transactions WHERE id = ${row}.transaction_id) BEGIN
    SELECT RAISE(ABORT, 'splits must sum to amount_minor');
  END`;
}

export const CREATE_TRANSACTIONS = [
  `CREATE TABLE transactions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    booking_date TEXT NOT NULL,
    value_date TEXT NOT NULL,
    amount_minor INTEGER NOT NULL,
    currency TEXT NOT NULL,
    status TEXT NOT NULL,
    source TEXT NOT NULL,
    counterparty_name TEXT NOT NULL,
    counterparty_iban TEXT,
    counterparty_bic TEXT,
    purpose TEXT NOT NULL,
    booking_text TEXT,
    bank_reference TEXT,
    end_to_end_id TEXT,
    batch_reference TEXT,
    mandate_id TEXT,
    creditor_id TEXT,
    return_reason TEXT,
    original_amount TEXT,
    category_id TEXT REFERENCES categories,
    rule_id TEXT,
    is_manual_category INTEGER NOT NULL,
    has_splits INTEGER NOT NULL,
    is_transfer INTEGER NOT NULL,
    is_manual_transfer INTEGER NOT NULL,
    needs_review INTEGER NOT NULL,
    note TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT`,
  // The indexes cover their queries: totals and searches never read the table.
  `CREATE INDEX transactions_by_date ON transactions (
    booking_date, id, has_splits, currency, amount_minor, account_id, category_id, is_transfer,
    status, counterparty_iban
  )`,
  `CREATE INDEX transactions_by_date_with_text ON transactions (
    booking_date, id, search_text, has_splits, currency, amount_minor, account_id
  )`,
  `CREATE INDEX transactions_by_category ON transactions (
    category_id,
    CASE WHEN has_splits THEN 'split' WHEN is_transfer THEN 'transfer'
      WHEN amount_minor > 0 THEN 'income' ELSE 'expense' END,
    booking_date, currency, amount_minor, account_id, is_transfer, has_splits
  )`,
  `CREATE INDEX transactions_by_account ON transactions (
    account_id, status, booking_date, id, amount_minor, currency
  )`,
  'CREATE INDEX transactions_to_review ON transactions (booking_date, id) WHERE needs_review',
  `CREATE TRIGGER add_to_manual_balance AFTER INSERT ON transactions BEGIN
    ${buildBalanceUpdate('+', 'new')}
  END`,
  `CREATE TRIGGER subtract_from_manual_balance AFTER DELETE ON transactions BEGIN
    ${buildBalanceUpdate('-', 'old')}
  END`,
  `CREATE TRIGGER adjust_manual_balance
  AFTER UPDATE OF account_id, amount_minor, currency, status ON transactions BEGIN
    ${buildBalanceUpdate('-', 'old')}
    ${buildBalanceUpdate('+', 'new')}
  END`,
  `CREATE TABLE splits (
    transaction_id INTEGER NOT NULL REFERENCES transactions ON DELETE CASCADE,
    line_index INTEGER NOT NULL,
    category_id TEXT REFERENCES categories,
    amount_minor INTEGER NOT NULL,
    note TEXT NOT NULL,
    PRIMARY KEY (transaction_id, line_index)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER check_split_sum BEFORE UPDATE OF has_splits, amount_minor ON transactions
  WHEN new.has_splits AND new.amount_minor IS NOT (
    SELECT sum(amount_minor) FROM splits WHERE transaction_id = new.id
  ) BEGIN
    SELECT RAISE(ABORT, 'splits must sum to amount_minor');
  END`,
  buildSplitGuard('guard_split_insert', 'INSERT', 'new'),
  buildSplitGuard('guard_split_update', 'UPDATE OF amount_minor', 'old'),
  buildSplitGuard('guard_split_delete', 'DELETE', 'old'),
];
