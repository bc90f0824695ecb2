import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { AppContext } from '../context';

export interface ProblemReport {
  subject: string;
  description: string;
  /** The text that the user has seen, or `null` to attach nothing. */
  logText: string | null;
}

/** `systemName` is the operating system with its version. */
export function buildLogText(
  { config, log }: Pick<AppContext, 'config' | 'log'>,
  systemName: string,
): string {
  return [`Kontor ${config.appVersion}, ${systemName}`, ...log.listLines()].join('\n');
}

export function openProblemReport(
  { config, session, sharing }: Pick<AppContext, 'config' | 'session' | 'sharing'>,
  { subject, description, logText }: ProblemReport,
): Promise<void> {
  const attachment =
    logText === null
      ? undefined
      : { name: 'kontor-log.txt', mimeType: 'text/plain', content: utf8fromString(logText) };
  return session.suspendAutoLock(() =>
    sharing.openMailDraft({
      recipient: config.supportAddress,
      subject,
      body: description,
      attachment,
    }),
  );
}
