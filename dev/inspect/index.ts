import { readFile } from 'node:fs/promises';
import { describeError } from '../../src/domain/errors';
import { isFintsMessage } from '../../src/fints/syntax/message';
import { inspectBankFile } from './inspectBankFile';
import { inspectFintsTrace } from './inspectFintsTrace';

async function inspectFile(filePath: string): Promise<object> {
  try {
    const bytes = await readFile(filePath);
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

inspectFiles(process.argv.slice(2));
