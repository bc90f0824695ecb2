import type { SegmentContent } from '../../../src/fints/syntax/segment';
import type { BankProfile, TanMethodProfile } from '../bankProfiles';
import { ACCOUNT_TYPE_CODES, listAccounts } from '../data/accounts';
import { listJobs } from '../jobs';
import { formatNationalAccount } from '../jobs/accountReference';
import type { Job } from '../jobs/job';
import { KEY_PROFILE_VERSIONS } from './keyEnvelope';
import { REPORT_DESCRIPTOR } from './payeeVerification';
import { buildSegment } from './reply';
import { COUNTRY_CODE } from './values';

export const UPD_VERSION = '1';

/** Technical ID, standard method name and its version. */
const TAN_METHOD_IDS: Record<TanMethodProfile['kind'], string[]> = {
  typed: ['TAN', '', ''],
  flicker: ['HHD1.4OPT', 'HHDOPT1', '1.4'],
  photo: ['MS1.0.0', '', ''],
  qr: ['Q1S', 'Secoder_UC', '1.2.0'],
  decoupled: ['APP', 'Decoupled', ''],
};

/** Rises when a job is added, so that clients with stored parameters fetch them again. */
export function getBpdVersion(bank: BankProfile): string {
  return String(listJobs(bank).length);
}

function formatTanMethod(bank: BankProfile, method: TanMethodProfile): string[] {
  const isDecoupled = method.kind === 'decoupled';
  const mediumCount = bank.tanMediumNames.length;
  const identification = [
    method.securityFunction,
    '2',
    ...TAN_METHOD_IDS[method.kind],
    method.name,
  ];
  const tanLengthAndFormat = isDecoupled ? ['', ''] : ['6', '1'];
  const challengeOptions = ['TAN', '2048', 'N', '1', 'N', '0', '0', 'N', 'J', '00'];
  const mediumOptions = [mediumCount > 0 ? '2' : '0', 'N', String(mediumCount)];
  const pollOptions = isDecoupled ? ['150', '2', '2', 'J', 'J'] : ['', '', '', '', ''];
  return [
    ...identification,
    ...tanLengthAndFormat,
    ...challengeOptions,
    ...mediumOptions,
    ...(bank.tanVersion === 7 ? pollOptions : []),
  ];
}

function announceJob(job: Job, version: number): SegmentContent {
  const lacksSecurityClass = ['HKSAL', 'HKKAZ', 'HKWPD'].includes(job.code) && version <= 5;
  const limits = lacksSecurityClass ? ['1', '1'] : ['1', '1', '0'];
  const code = `${job.code[0]}I${job.code.slice(2)}S`;
  const parameters =
    typeof job.parameters === 'function' ? job.parameters(version) : job.parameters;
  return buildSegment(code, version, [...limits, parameters ?? []]);
}

export function buildBankParameters(bank: BankProfile): SegmentContent[] {
  const jobs = listJobs(bank);
  const tanFlags = jobs.flatMap(job => [job.code, job.tanPolicy === 'none' ? 'N' : 'J']);
  const tanMethods = bank.tanMethods.flatMap(method => formatTanMethod(bank, method));
  const verifiedJobCodes = jobs.filter(job => job.listPayees).map(job => job.code);
  return [
    buildSegment('HIBPA', 3, [
      getBpdVersion(bank),
      [COUNTRY_CODE, bank.code],
      bank.name,
      '1',
      '1',
      '300',
    ]),
    buildSegment('HISHV', 3, [
      'N',
      ['PIN', '1'],
      bank.keyMethod ? [bank.keyMethod, ...Object.values(KEY_PROFILE_VERSIONS)] : [],
    ]),
    buildSegment('HIPINS', 1, ['1', '1', '0', ['5', '20', '6', 'Anmeldename', '', ...tanFlags]]),
    buildSegment('HITANS', bank.tanVersion, ['1', '1', '0', ['N', 'N', '0', ...tanMethods]]),
    buildSegment('HIVPPS', 1, [
      '1',
      '1',
      '0',
      ['999', 'J', 'V', 'J', 'N', REPORT_DESCRIPTOR, ...verifiedJobCodes],
    ]),
    ...jobs.flatMap(job => (job.versions[bank.id] ?? []).map(version => announceJob(job, version))),
  ];
}

export function buildUserParameters(bank: BankProfile, userId: string): SegmentContent[] {
  const accountSegments = listAccounts(bank.id).map(account => {
    const jobs = listJobs(bank).filter(job => job.accountKinds.includes(account.kind));
    return buildSegment('HIUPD', 6, [
      formatNationalAccount(account),
      account.iban ?? '',
      userId,
      String(ACCOUNT_TYPE_CODES[account.kind]),
      account.currency,
      account.holderName,
      '',
      account.productName,
      '',
      ...jobs.map(job => [job.code, '1']),
    ]);
  });
  return [buildSegment('HIUPA', 4, [userId, UPD_VERSION, '0']), ...accountSegments];
}
