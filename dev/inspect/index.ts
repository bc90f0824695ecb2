import { readFile } from 'node:fs/promises';
import { describeError } from '../../src/domain/errors';
import { isFintsMessage } from '../../src/fints/syntax/message';
import { readCamt } from '../../src/formats/camt/readCamt';
import { decodeText } from '../../src/formats/decodeText';
import { detectFormat } from '../../src/formats/detectFormat';
import { readMt940 } from '../../src/formats/mt940/readMt940';
import { inspectFintsTrace } from './inspectFintsTrace';

async function inspectFile(filePath: string): Promise<object> {
  try {
    const bytes = await readFile(filePath);
    if (isFintsMessage(bytes)) {
      return await inspectFintsTrace(bytes);
    }
    const text = decodeText(bytes);
    const format = detectFormat(text);
    const statements = await (format === 'camt' ? readCamt(text) : readMt940(text));
    return { format, entries: statements.flatMap(statement => statement.entries) };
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
