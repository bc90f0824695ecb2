import type { Database } from './database';

type SettingName = 'defaultCurrency' | 'fileKey' | 'lastBackupAt';

export async function findSetting(database: Database, name: SettingName): Promise<string | null> {
  const [row] = await database.execute<{ value: string }>(
    'SELECT value FROM settings WHERE name = ?',
    [name],
  );
  return row?.value ?? null;
}

export async function saveSetting(
  database: Database,
  name: SettingName,
  value: string,
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
    name,
    value,
  ]);
}
