import type { Segment } from '../../../src/fints/syntax/segment';
import { listJobs } from '../jobs';
import { findOrder, type BankRequest } from './envelope';
import { attachReply, buildReturnCodes, DialogAbort, OrderRejection, type Reply } from './reply';
import type { BankState, Dialog } from './state';
import { buildExemption, checkTanRequest, continueChallenge, startChallenge } from './tanProcess';

async function runJob(
  state: BankState,
  dialog: Dialog,
  request: BankRequest,
  order: Segment,
): Promise<Reply> {
  const job = listJobs(dialog.bank).find(({ code }) => code === order.code);
  if (!job?.versions[dialog.bank.id]?.includes(order.version)) {
    throw new OrderRejection('9010', 'Geschäftsvorfall oder Version wird nicht unterstützt.');
  }
  if (!dialog.login || (!dialog.isAuthenticated && job.code !== 'HKTAB')) {
    throw new OrderRejection('9075', 'Starke Kundenauthentifizierung erforderlich.');
  }
  const context = { state, dialog, request, order };
  const executeJob = async (): Promise<Reply> => {
    const reply = await job.execute(context);
    state.executedOrders.push({ bankId: dialog.bank.id, segment: order });
    return reply;
  };
  if (job.tanPolicy === 'none') {
    return executeJob();
  }
  checkTanRequest(dialog, findOrder(request, 'HKTAN'), job.code);
  const subject = job.tanPolicy.getChallengeSubject(context);
  return subject
    ? startChallenge(state, dialog, subject, executeJob)
    : [...buildExemption(dialog), ...(await executeJob())];
}

/** Answers a message of an open dialog: one order with its HKTAN, an HKTAN alone, or HKEND. */
export async function processOrder(
  state: BankState,
  dialog: Dialog,
  request: BankRequest,
): Promise<Reply> {
  const businessOrders = request.orders.filter(({ code }) => code !== 'HKTAN');
  const order = businessOrders[0] ?? findOrder(request, 'HKTAN');
  if (!order || businessOrders.length > 1) {
    throw new DialogAbort('9110', 'Genau ein Auftrag je Nachricht erwartet.');
  }
  if (order.code === 'HKEND') {
    state.dialogs.delete(dialog.id);
    return attachReply(order, [buildReturnCodes(['0100', 'Dialog beendet.'])]);
  }
  try {
    const reply =
      order.code === 'HKTAN'
        ? await continueChallenge(state, dialog, order, request.signature?.tan ?? '')
        : await runJob(state, dialog, request, order);
    return attachReply(order, reply);
  } catch (error) {
    if (error instanceof OrderRejection && !(error instanceof DialogAbort)) {
      return attachReply(order, [buildReturnCodes(error.returnCode)]);
    }
    throw error;
  }
}
