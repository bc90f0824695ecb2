import { ONE_STEP_SECURITY_FUNCTION } from '../security/pinTanProfile';
import { HISYN } from '../segments/administration';
import type { AccountAddress, AccountKey, AccountReference } from '../segments/groups';
import { HIPINS } from '../segments/parameters';
import { HISPAS } from '../segments/sepaAccounts';
import { readTanMethods, type TanMethod } from '../tan/tanMethods';
import { listFailures } from './bankError';
import {
  findJobParameters,
  findJobVersion,
  readBankParameters,
  type BankParameters,
  type SegmentType,
} from './bankParameters';
import { findReturnCode, RETURN_CODES, type BankResponse } from './bankResponse';
import { isSameAccount, readUserParameters, type UserParameters } from './userParameters';

export const UNASSIGNED_SYSTEM_ID = '0';

export interface UserIdentity {
  bankCode: string;
  userId: string;
  /** `null` if it equals `userId`. */
  customerId: string | null;
}

/** What the client keeps about a login between dialogs. JSON-serialisable and without the PIN. */
export interface ClientState extends UserIdentity {
  systemId: string;
  bankParameters: BankParameters;
  userParameters: UserParameters;
  /** `null` until the bank has listed them with 3920. */
  permittedTanMethodIds: string[] | null;
  tanMethodId: string | null;
  tanMediumName: string | null;
  /** Jobs that the bank rejected with 9075 although HIPINS requires no HKTAN for them. */
  extraTanJobCodes: string[];
}

export function createClientState({ bankCode, userId, customerId }: UserIdentity): ClientState {
  return {
    bankCode,
    userId,
    customerId,
    systemId: UNASSIGNED_SYSTEM_ID,
    bankParameters: { version: 0, announcements: [] },
    userParameters: { version: 0, allowsUnlistedJobs: true, accounts: [] },
    permittedTanMethodIds: null,
    tanMethodId: null,
    tanMediumName: null,
    extraTanJobCodes: [],
  };
}

/** Returns `state` with the parameters and identifiers that `response` carries. */
export function applyResponse(state: ClientState, response: BankResponse): ClientState {
  const { segments } = response;
  const [userId = state.userId, customerId = state.customerId] =
    findReturnCode(response, RETURN_CODES.userIdChanged)?.parameters ?? [];
  return {
    ...state,
    userId,
    customerId,
    systemId: HISYN.decodeFirst(segments)?.systemId || state.systemId,
    bankParameters: readBankParameters(segments) ?? state.bankParameters,
    userParameters: readUserParameters(segments) ?? state.userParameters,
    permittedTanMethodIds: readPermittedMethodIds(response) ?? state.permittedTanMethodIds,
  };
}

/** A response that rejects the user lists only the one-step function, which must not be stored. */
function readPermittedMethodIds(response: BankResponse): string[] | undefined {
  const methodIds = findReturnCode(response, RETURN_CODES.tanMethodsListed)?.parameters;
  const isOneStepOnly = methodIds?.every(id => id === ONE_STEP_SECURITY_FUNCTION);
  return isOneStepOnly && listFailures(response).length > 0 ? undefined : methodIds;
}

/** Returns the two-step methods that the bank announces and permits for this user. */
export function listTanMethods(state: ClientState): TanMethod[] {
  return readTanMethods(state.bankParameters.announcements).filter(
    method => method.isSupported && (state.permittedTanMethodIds?.includes(method.id) ?? true),
  );
}

export function findSelectedTanMethod(state: ClientState): TanMethod | null {
  return listTanMethods(state).find(method => method.id === state.tanMethodId) ?? null;
}

export function requiresTanSegment(state: ClientState, jobCode: string): boolean {
  const jobs = findJobParameters(state.bankParameters, HIPINS)?.jobs ?? [];
  return (
    state.extraTanJobCodes.includes(jobCode) ||
    jobs.some(job => job.code === jobCode && job.requiresTan)
  );
}

/** Returns whether the bank announces a supported version of `job` and lists it for `account`. */
export function isJobOffered(state: ClientState, job: SegmentType, account: AccountKey): boolean {
  const { accounts, allowsUnlistedJobs } = state.userParameters;
  const jobCodes = accounts.find(candidate => isSameAccount(candidate, account))?.jobCodes;
  if (!jobCodes || !isJobAnnounced(state, job)) {
    return false;
  }
  return jobCodes.length === 0 ? allowsUnlistedJobs : jobCodes.includes(job.code);
}

/** Returns whether the bank announces a version of `job` that Kontor supports. */
export function isJobAnnounced(state: ClientState, job: SegmentType): boolean {
  return findJobVersion(state.bankParameters, job) !== undefined;
}

/** Returns `account` in the form that this bank expects in an order. */
export function addressAccount(state: ClientState, account: AccountReference): AccountAddress {
  const parameters = findJobParameters(state.bankParameters, HISPAS);
  return { ...account, isIbanOnly: !parameters?.allowsNationalAccount };
}
