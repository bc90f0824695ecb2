import { KontorError } from '../../domain/errors';
import { ONE_STEP_SECURITY_FUNCTION } from '../security/pinTanProfile';
import { HISYN, HKSYN, SYNCHRONISATION_MODES } from '../segments/administration';
import { HITAB, HKTAB, HKTAN } from '../segments/tan';
import { getMethodOption, type TanMethod } from '../tan/tanMethods';
import { BankError } from './bankError';
import { RETURN_CODES } from './bankResponse';
import {
  findSelectedTanMethod,
  isJobAnnounced,
  listTanMethods,
  UNASSIGNED_SYSTEM_ID,
} from './clientState';
import type { Dialog } from './dialog';
import {
  buildIdentification,
  buildPreparation,
  openDialog,
  runSingleMessageDialog,
} from './openDialog';
import type { BankSession } from './bankSession';

// Sparkassen reject the filter for active media, so all are requested.
const ALL_MEDIA_QUERY = { mediumType: 0, mediumClass: 'A' };
const ACTIVE_MEDIUM_STATUS = '1';

/** A response that also rejects the PIN or reports a lock is never recoverable. */
function isRecoverableError(error: unknown, returnCode: string): boolean {
  return (
    error instanceof BankError &&
    error.code === 'fints.orderRejected' &&
    error.returnCodes.includes(returnCode)
  );
}

async function selectTanMethod(session: BankSession): Promise<TanMethod | null> {
  const { state, bankName, prompts } = session;
  const methods = listTanMethods(state);
  if (methods.length === 0) {
    // ING announces no current HKTAN version and expects the one-step function throughout.
    if (
      !isJobAnnounced(state, HKTAN) ||
      state.permittedTanMethodIds?.includes(ONE_STEP_SECURITY_FUNCTION)
    ) {
      return null;
    }
    // The next login synchronises again, and so learns of a method that was set up meanwhile.
    session.state = { ...state, systemId: UNASSIGNED_SYSTEM_ID };
    throw new KontorError('fints.noTanMethod', 'no permitted TAN method is supported', {
      bankName,
    });
  }
  const tanMethodId =
    methods.length === 1
      ? methods[0].id
      : await prompts.selectTanMethod(methods.map(getMethodOption));
  session.state = { ...state, tanMethodId, tanMediumName: null };
  return findSelectedTanMethod(session.state);
}

async function selectTanMedium(session: BankSession, tanMethod: TanMethod): Promise<void> {
  const { bankName, prompts } = session;
  const dialog = await openDialog(session, { tanMethod, tanJobCode: HKTAB.code });
  const results = await dialog
    .runReadJob(HKTAB, ALL_MEDIA_QUERY, HITAB)
    .finally(() => dialog.close());
  const names = results
    .flatMap(result => result.media)
    .filter(medium => medium.status === ACTIVE_MEDIUM_STATUS && medium.name !== '')
    .map(medium => medium.name);
  if (names.length === 0) {
    session.state = { ...session.state, tanMethodId: null };
    throw new KontorError('fints.noTanMedium', 'HITAB lists no active medium', { bankName });
  }
  const tanMediumName = names.length === 1 ? names[0] : await prompts.selectTanMedium(names);
  session.state = { ...session.state, tanMediumName };
}

/** Returns the stored TAN method, or selects one. Asks the user only if there is a choice. */
async function prepareTanMethod(session: BankSession): Promise<TanMethod | null> {
  if (!session.security.usesTan) {
    return null;
  }
  const method = findSelectedTanMethod(session.state) ?? (await selectTanMethod(session));
  const { state } = session;
  if (method?.requiresMedium && state.tanMediumName === null && isJobAnnounced(state, HKTAB)) {
    await selectTanMedium(session, method);
  }
  return method;
}

/** Obtains a system ID, the bank parameters and the user's TAN methods. */
async function synchroniseSystemId(session: BankSession): Promise<void> {
  session.state = { ...session.state, systemId: UNASSIGNED_SYSTEM_ID };
  const extraSegments = [HKSYN.encode({ mode: SYNCHRONISATION_MODES.systemId })];
  const dialog = await openDialog(session, { tanMethod: null, extraSegments }).catch(
    async error => {
      const needsTanMethod = isRecoverableError(error, RETURN_CODES.authenticationRequired);
      const tanMethod = needsTanMethod ? await prepareTanMethod(session) : null;
      if (!tanMethod) {
        throw error;
      }
      return openDialog(session, { tanMethod, extraSegments });
    },
  );
  await dialog.close();
}

/** Adopts the bank's signature counter, if Kontor keeps one for this security method. */
async function synchroniseSignatureCounter(session: BankSession): Promise<void> {
  const { storeSignatureCounter } = session.security;
  if (!storeSignatureCounter) {
    return;
  }
  const { segments } = await runSingleMessageDialog(session, [
    buildIdentification(session),
    buildPreparation(session),
    HKSYN.encode({ mode: SYNCHRONISATION_MODES.signatureCounter }),
  ]);
  await storeSignatureCounter(HISYN.decodeFirst(segments)?.signatureCounter ?? 0);
}

/** The stored signature counter is behind the bank's after a backup was restored. */
async function openJobDialog(session: BankSession): Promise<Dialog> {
  const options = { tanMethod: await prepareTanMethod(session) };
  try {
    return await openDialog(session, options);
  } catch (error) {
    const isCounterUsed = isRecoverableError(error, RETURN_CODES.signatureCounterUsed);
    if (!isCounterUsed || !session.security.storeSignatureCounter) {
      throw error;
    }
    await synchroniseSignatureCounter(session);
    return openDialog(session, options);
  }
}

/** Opens a dialog for jobs, after any synchronisation and TAN set-up. The caller closes it. */
export async function logIn(session: BankSession): Promise<Dialog> {
  if (!session.security.usesSystemId) {
    return openJobDialog(session);
  }
  if (session.state.systemId !== UNASSIGNED_SYSTEM_ID) {
    try {
      return await openJobDialog(session);
    } catch (error) {
      if (!isRecoverableError(error, RETURN_CODES.systemIdUnknown)) {
        throw error;
      }
    }
  }
  await synchroniseSystemId(session);
  await synchroniseSignatureCounter(session);
  return openJobDialog(session);
}
