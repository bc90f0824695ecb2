import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { describeError } from '../../src/domain/errors';
import { isFintsMessage } from '../../src/fints/syntax/message';
import { readMemberList } from '../../src/formats/mandates/readMemberList';
import { inspectBankFile } from './inspectBankFile';
import { inspectFintsTrace } from './inspectFintsTrace';

// A bank's CSV export can have the same columns as a member list, so `--members` tells them apart.
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { members: { type: 'boolean' } },
});

async function inspectFile(filePath: string): Promise<object> {
  try {
    const bytes = await readFile(filePath);
    if (options.members) {
      return await readMemberList(bytes);
    }
    return await (isFintsMessage(bytes) ? inspectFintsTrace(bytes) : inspectBankFile(bytes));
  } catch (error) {
    return {
      error: error instanceof Error ? error.message : String(error),
      ...describeError(error),
    };
  }
}

async function inspectFiles(filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    console.log(JSON.stringify(await inspectFile(filePath)));
  }
}

inspectFiles(positionals);
