// A pending entry keeps its ID when it is booked, so `last_transaction_id` alone would count it
// towards the balances of the time when it was pending.
export const ADD_PENDING_AT_SNAPSHOT = [
  "ALTER TABLE balance_snapshots ADD COLUMN pending_transaction_ids TEXT NOT NULL DEFAULT '[]'",
];
