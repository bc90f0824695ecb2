import type { Timestamp } from '../types/primitives';
import { describeError } from './errors';

const MAX_LINE_COUNT = 200;

export interface MessageSummary {
  bankCode: string;
  segments: readonly { code: string; version: number }[];
  returnCodes: readonly { code: string }[];
}

/**
 * The recent events for a problem report, in memory only. It accepts codes and never a text, so it
 * cannot contain a PIN, TAN, login ID, name, IBAN, amount or purpose.
 */
export interface DiagnosticLog {
  recordMessage(summary: MessageSummary): void;
  /** `operation` names the code that failed, such as an endpoint. */
  recordError(operation: string, error: unknown): void;
  listLines(): string[];
}

export function createDiagnosticLog(getTimestamp: () => Timestamp): DiagnosticLog {
  let lines: string[] = [];

  function appendLine(text: string): void {
    const time = new Date(getTimestamp()).toISOString().slice(11, 19);
    lines = [...lines, `${time} ${text}`].slice(-MAX_LINE_COUNT);
  }

  return {
    recordMessage({ bankCode, segments, returnCodes }) {
      const request = segments.map(({ code, version }) => `${code}:${version}`).join(' ');
      appendLine(`${bankCode} ${request} > ${returnCodes.map(({ code }) => code).join(' ')}`);
    },
    recordError(operation, error) {
      const errorName = error instanceof Error ? ` (${error.name})` : '';
      appendLine(`${operation} failed: ${describeError(error).code}${errorName}`);
    },
    listLines: () => lines,
  };
}
