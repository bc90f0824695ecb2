export const ADD_KEY_ACCESS = [
  'ALTER TABLE logins ADD COLUMN key_access TEXT',
  'ALTER TABLE logins ADD COLUMN signature_counter INTEGER NOT NULL DEFAULT 0',
];
