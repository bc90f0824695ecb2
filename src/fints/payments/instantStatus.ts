import { findJobParameters } from '../dialog/bankParameters';
import { hasReturnCode, type BankResponse } from '../dialog/bankResponse';
import type { Dialog } from '../dialog/dialog';
import type { AccountAddress } from '../segments/groups';
import { HIIPS, HIIPSS, HIIPZ, HKIPS } from '../segments/transfers';
import { classifyResponse, type OrderOutcome } from './orderOutcome';

const STATUS_PENDING_CODE = '3045';
const EXECUTED_STATUS = '7';
const FAILED_STATUSES = ['2', '6', '8', '9'];
const STATUS_TIMEOUT_MS = 60_000;

/** Returns `null` while the recipient's bank has not answered. */
function readFinalOutcome(response: BankResponse, status = ''): OrderOutcome | null {
  if (status !== EXECUTED_STATUS && !FAILED_STATUSES.includes(status)) {
    return null;
  }
  return {
    ...classifyResponse(response),
    status: status === EXECUTED_STATUS ? 'sent' : 'rejected',
  };
}

/** Reads the final `response` to HKIPZ and, after 3045, queries the transfer's status. */
export async function readInstantOutcome(
  dialog: Dialog,
  { account, descriptor }: { account: AccountAddress; descriptor: string },
  response: BankResponse,
): Promise<OrderOutcome> {
  const { orderId, status } = HIIPZ.decodeFirst(response.segments) ?? {};
  let outcome = readFinalOutcome(response, status);
  if (!hasReturnCode(response, STATUS_PENDING_CODE)) {
    return outcome ?? classifyResponse(response);
  }

  const parameters = findJobParameters(dialog.session.state.bankParameters, HIIPSS);
  if (parameters && orderId) {
    const intervalMs = Math.max(parameters.minWaitSeconds, 2) * 1000;
    const maxQueryCount = Math.floor(STATUS_TIMEOUT_MS / intervalMs);
    for (let queryCount = 0; !outcome && queryCount < maxQueryCount; queryCount++) {
      await dialog.session.clock.sleep(intervalMs);
      const answer = await dialog.runWriteJob(HKIPS, {
        account,
        descriptors: [descriptor],
        orderId,
      });
      outcome = readFinalOutcome(answer, HIIPS.decodeFirst(answer.segments)?.status);
    }
  }
  return outcome ?? { ...classifyResponse(response), status: 'unknown' };
}
