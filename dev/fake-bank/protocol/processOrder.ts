import type { Segment } from '../../../src/fints/syntax/segment';
import { executeDueOrders } from '../data/heldOrders';
import { listJobs } from '../jobs';
import type { Job, JobContext } from '../jobs/job';
import { findOrder, type BankRequest } from './envelope';
import { confirmVerification, pollVerification, startVerification } from './payeeVerification';
import { attachReply, buildReturnCodes, DialogAbort, OrderRejection, type Reply } from './reply';
import type { BankState, Dialog } from './state';
import { buildExemption, checkTanRequest, continueChallenge, startChallenge } from './tanProcess';

/** Segments that can share a message with an order. */
const COMPANION_CODES = ['HKTAN', 'HKVPP', 'HKVPA'];

function getJob({ dialog, order }: JobContext): Job {
  const job = listJobs(dialog.bank).find(({ code }) => code === order.code);
  if (!job?.versions[dialog.bank.id]?.includes(order.version)) {
    throw new OrderRejection('9010', 'Geschäftsvorfall oder Version wird nicht unterstützt.');
  }
  if (!dialog.login || (!dialog.isAuthenticated && job.code !== 'HKTAB')) {
    throw new OrderRejection('9075', 'Starke Kundenauthentifizierung erforderlich.');
  }
  return job;
}

async function runJob(context: JobContext, job: Job): Promise<Reply> {
  const { state, dialog, request, order } = context;
  const executeJob = async (): Promise<Reply> => {
    const reply = await job.execute(context);
    state.executedOrders.push({ bankId: dialog.bank.id, segment: order });
    return reply;
  };
  if (job.tanPolicy === 'none' || dialog.keyUser) {
    return executeJob();
  }
  checkTanRequest(dialog, findOrder(request, 'HKTAN'), job.code);
  const subject = await job.tanPolicy.getChallengeSubject(context);
  return subject
    ? startChallenge(state, dialog, subject, executeJob)
    : [...buildExemption(dialog), ...(await executeJob())];
}

/** Runs a job after the Verification of Payee that it requires, if any. */
async function answerJob(context: JobContext): Promise<Reply> {
  const { request, order } = context;
  const job = getJob(context);
  if (!job.listPayees) {
    return attachReply(order, await runJob(context, job));
  }
  const confirmation = findOrder(request, 'HKVPA');
  if (confirmation) {
    const reply = attachReply(confirmation, confirmVerification(context, confirmation));
    return [...reply, ...attachReply(order, await runJob(context, job))];
  }
  const verificationRequest = findOrder(request, 'HKVPP');
  if (!verificationRequest) {
    throw new OrderRejection('9076', 'Namensabgleich erforderlich.');
  }
  const { reply, isConfirmationWaived } = startVerification(context, await job.listPayees(context));
  if (context.dialog.keyUser && !isConfirmationWaived) {
    const checkRequest = buildReturnCodes(['3090', 'Ergebnis des Namensabgleichs prüfen.']);
    return attachReply(verificationRequest, [checkRequest, ...reply]);
  }
  const orderReply = isConfirmationWaived
    ? await runJob(context, job)
    : [buildReturnCodes(['3945', 'Freigabe ohne VOP-Bestätigung nicht möglich.'])];
  return [...attachReply(verificationRequest, reply), ...attachReply(order, orderReply)];
}

async function answerOrder(context: JobContext): Promise<Reply> {
  const { state, dialog, request, order } = context;
  switch (order.code) {
    case 'HKEND':
      state.dialogs.delete(dialog.id);
      return attachReply(order, [buildReturnCodes(['0100', 'Dialog beendet.'])]);
    case 'HKTAN':
      return attachReply(
        order,
        await continueChallenge(state, dialog, order, request.signature?.tan ?? ''),
      );
    case 'HKVPP':
      return attachReply(order, pollVerification(dialog, order));
    default:
      return answerJob(context);
  }
}

function getMainOrder(request: BankRequest): Segment {
  const businessOrders = request.orders.filter(({ code }) => !COMPANION_CODES.includes(code));
  const order = businessOrders[0] ?? findOrder(request, 'HKTAN') ?? findOrder(request, 'HKVPP');
  if (!order || businessOrders.length > 1) {
    throw new DialogAbort('9110', 'Genau ein Auftrag je Nachricht erwartet.');
  }
  return order;
}

/** Answers a message of an open dialog: one order with its companions, one companion, or HKEND. */
export async function processOrder(
  state: BankState,
  dialog: Dialog,
  request: BankRequest,
): Promise<Reply> {
  const order = getMainOrder(request);
  state.heldOrders = executeDueOrders(state.ledger, state.heldOrders);
  try {
    return await answerOrder({ state, dialog, request, order });
  } catch (error) {
    if (error instanceof OrderRejection && !(error instanceof DialogAbort)) {
      return attachReply(order, [buildReturnCodes(error.returnCode)]);
    }
    throw error;
  }
}
