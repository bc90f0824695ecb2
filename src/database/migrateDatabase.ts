import { KontorError } from '../domain/errors';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the missing migrations up to `targetVersion` in one transaction. */
export async function migrateDatabase(
  database: Database,
  targetVersion = SCHEMA_VERSION,
): Promise<void> {
  const [{ user_version: version }] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > targetVersion) {
    throw new KontorError(
      'unlock.newerFormat',
      `schema version ${version} is above targetVersion ${targetVersion}`,
    );
  }
  if (version < targetVersion) {
    await database.runAtomically(async scope => {
      for (const statement of MIGRATIONS.slice(version, targetVersion).flat()) {
        await scope.execute(statement);
      }
      await scope.execute(`PRAGMA user_version = ${targetVersion}`);
    });
  }
}
