import { KontorError } from '../../domain/errors';
import { getIsoNamespace } from '../../formats/xml/buildXml';
import { findJobParameters } from '../dialog/bankParameters';
import type { BankSession } from '../dialog/bankSession';
import { HISPAS } from '../segments/sepaAccounts';

export interface PainFormat<Version> {
  version: Version;
  descriptor: string;
}

/** Returns the first of `versions` that the bank announces. A job's own list overrides HISPAS. */
export function selectPainFormat<Version extends string>(
  { state, bankName }: BankSession,
  versions: readonly Version[],
  jobDescriptors: readonly string[] = [],
): PainFormat<Version> {
  const descriptors =
    jobDescriptors.length > 0
      ? jobDescriptors
      : (findJobParameters(state.bankParameters, HISPAS)?.descriptors ?? []);
  const version = versions.find(candidate => descriptors.some(text => text.includes(candidate)));
  if (!version) {
    throw new KontorError(
      'payments.formatUnsupported',
      `none of ${versions.join(', ')} is announced`,
      { bankName },
    );
  }
  return { version, descriptor: getIsoNamespace(version) };
}
