import { hasErrorCode, KontorError, type ErrorCode } from '../../domain/errors';
import type { TanChallenge } from '../../types/tan';
import { HITAN, HKTAN, TAN_PROCESS } from '../segments/tan';
import type { SegmentContent } from '../syntax/segment';
import { createSyntaxError } from '../syntax/syntaxError';
import { readChallenge } from '../tan/challenge';
import type { TanMethod } from '../tan/tanMethods';
import { hasReturnCode, RETURN_CODES, type BankResponse } from './bankResponse';
import type { MessageChannel } from './messageChannel';

const APPROVAL_TIMEOUT_MS = 5 * 60_000;
const CONNECTION_ERROR_CODES: ErrorCode[] = [
  'platform.offline',
  'platform.relayUnreachable',
  'platform.bankTimeout',
];

interface TanStep {
  channel: MessageChannel;
  method: TanMethod;
  challenge: TanChallenge;
  orderReference: string;
  /** Sent with the TAN or with the first poll. */
  extraSegments: SegmentContent[];
}

/** Returns the HKTAN that accompanies the job `jobCode`, or nothing without a two-step method. */
export function buildTanRequest(channel: MessageChannel, jobCode: string): SegmentContent[] {
  const { tanMethod, session } = channel;
  if (!tanMethod) {
    return [];
  }
  const mediumName = session.state.tanMediumName ?? undefined;
  const values = { process: TAN_PROCESS.submitOrder, jobCode, mediumName };
  return [HKTAN.encode(values, tanMethod.segmentVersion)];
}

export function hasChallenge(response: BankResponse): boolean {
  return hasReturnCode(response, RETURN_CODES.tanRequired, RETURN_CODES.approvalStarted);
}

/** Returns whether the challenge in `response` is answered in the bank's app, without a TAN. */
export function isDecoupledChallenge(response: BankResponse, method: TanMethod | null): boolean {
  return method?.kind === 'decoupled' || hasReturnCode(response, RETURN_CODES.approvalStarted);
}

function isApprovalPending(response: BankResponse): boolean {
  const { approvalStarted, approvalPending, approvalPushPending } = RETURN_CODES;
  return hasReturnCode(response, approvalStarted, approvalPending, approvalPushPending);
}

function buildFollowUp({ method, orderReference }: TanStep, process: string): SegmentContent {
  return HKTAN.encode({ process, orderReference, hasFurtherTan: false }, method.segmentVersion);
}

async function submitTan(step: TanStep): Promise<BankResponse> {
  const { channel, challenge, extraSegments } = step;
  const tan = await channel.session.prompts.requestTan(challenge);
  return channel.sendMessage([...extraSegments, buildFollowUp(step, TAN_PROCESS.submitTan)], tan);
}

/**
 * The phone can drop a request while the user is in the bank's app, so a lost poll is followed by
 * one more. If that fails too, the connection error stands, because the lost response may have
 * reported the order as executed.
 */
async function pollStatus(step: TanStep, extraSegments: SegmentContent[]): Promise<BankResponse> {
  const { channel, method } = step;
  const statusQuery = buildFollowUp(step, TAN_PROCESS.queryStatus);
  try {
    return await channel.sendMessage([...extraSegments, statusQuery]);
  } catch (error) {
    if (!hasErrorCode(error, ...CONNECTION_ERROR_CODES)) {
      throw error;
    }
    await channel.session.clock.sleep(method.polling.intervalMs);
    return channel.sendMessage([statusQuery]).catch(() => Promise.reject(error));
  }
}

async function waitForApproval(step: TanStep): Promise<BankResponse> {
  const { clock, prompts } = step.channel.session;
  const { firstDelayMs, intervalMs, maxPollCount, isAutomatic } = step.method.polling;
  const pollingDurationMs = isAutomatic ? firstDelayMs + (maxPollCount - 1) * intervalMs : Infinity;
  const startedAt = clock.getTimestamp();
  const expiresAt = startedAt + Math.min(APPROVAL_TIMEOUT_MS, pollingDurationMs);
  const prompt = prompts.showApproval({
    challenge: step.challenge,
    startedAt,
    expiresAt,
    requiresConfirmation: !isAutomatic,
  });

  try {
    let pollCount = 0;
    // The deadline is checked after a poll, so an approval given while Kontor was suspended counts.
    do {
      const delay = clock.sleep(pollCount === 0 ? firstDelayMs : intervalMs);
      const events = [prompt.waitForConfirmation(), delay];
      await (isAutomatic ? Promise.race(events) : Promise.all(events));
      const response = await pollStatus(step, pollCount === 0 ? step.extraSegments : []);
      if (!isApprovalPending(response)) {
        return response;
      }
      pollCount++;
    } while (pollCount < maxPollCount && clock.getTimestamp() < expiresAt);
    throw new KontorError('fints.approvalTimeout', `approval is pending after ${pollCount} polls`);
  } finally {
    prompt.close();
  }
}

/** Answers the challenge in `response`, if it has one, and returns the order's final response. */
export async function completeTanStep(
  channel: MessageChannel,
  response: BankResponse,
  extraSegments: SegmentContent[] = [],
): Promise<BankResponse> {
  if (!hasChallenge(response)) {
    return response;
  }
  const method = channel.tanMethod;
  const values = HITAN.decodeFirst(response.segments);
  if (!method || !values) {
    throw createSyntaxError('challenge arrived without HITAN or in a one-step dialog');
  }
  const mediumName = values.mediumName ?? channel.session.state.tanMediumName ?? undefined;
  const challenge = readChallenge({ ...values, mediumName }, method);
  const step = { channel, method, challenge, orderReference: values.orderReference, extraSegments };
  return isDecoupledChallenge(response, method) ? waitForApproval(step) : submitTan(step);
}
