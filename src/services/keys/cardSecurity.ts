import { toHex } from '@exodus/bytes/hex.js';
import type { Login } from '../../database/loginRepository';
import { KontorError } from '../../domain/errors';
import { openCardMedium, readCardId } from '../../fints/security/card/cardMedium';
import { readPinStatus, verifyPin } from '../../fints/security/card/cardPin';
import { createKeyProfile } from '../../fints/security/keyProfile';
import type { CardReader } from '../../platform/cardReader';
import type { CardProblem } from '../../types/bankPrompt';
import { limitInputWait } from '../logins/limitInputWait';
import type { LoginSecurity, SecurityOptions } from '../logins/loginSecurity';
import type { DialogContext } from '../logins/runInDialog';
import { getKeyAccess } from './keyAccess';

/** All chip-card logins share the reader, so they take turns under this mutex key. */
const READER_MUTEX_KEY = 'cardReader';

/** Connects the first card that it finds, or returns why there is none. */
async function connectFirstCard(reader: CardReader): Promise<CardProblem | null> {
  const readerNames = await reader.listReaders();
  for (const readerName of readerNames) {
    if (await reader.connectCard(readerName)) {
      return null;
    }
  }
  return readerNames.length === 0 ? 'noReader' : 'noCard';
}

/** Shows `problem` until a check has another result, and returns that result. */
async function waitForCardChange(
  { cardReader, promptQueue }: DialogContext,
  bankName: string,
  problem: CardProblem,
): Promise<CardProblem | null> {
  let startCheck = (): void => {};
  const submit = (): void => startCheck();
  const prompt = promptQueue.openPrompt(bankName, { kind: 'card', problem, submit });

  async function checkUntilChanged(): Promise<CardProblem | null> {
    let result: CardProblem | null = problem;
    while (result === problem) {
      await Promise.race([
        new Promise<void>(resolve => (startCheck = resolve)),
        prompt.cancellation,
      ]);
      result = await connectFirstCard(cardReader);
    }
    return result;
  }

  return limitInputWait(checkUntilChanged()).finally(prompt.close);
}

async function waitForCard(context: DialogContext, bankName: string): Promise<void> {
  let problem = await connectFirstCard(context.cardReader);
  while (problem !== null) {
    problem = await waitForCardChange(context, bankName, problem);
  }
}

/** Waits for a reader and a card, runs `work`, and resets the card. */
export function runWithCard<Result>(
  context: DialogContext,
  bankName: string,
  work: (cardId: Uint8Array) => Promise<Result>,
): Promise<Result> {
  const { cardReader, loginMutex, session } = context;
  return loginMutex.runExclusively(READER_MUTEX_KEY, async () => {
    try {
      // Android's permission dialog for the reader moves the app to the background.
      await session.suspendAutoLock(() => waitForCard(context, bankName));
      return await work(await readCardId(cardReader));
    } finally {
      // The result of `work` stands, even if the reader was unplugged meanwhile.
      await cardReader.disconnectCard().catch(() => {});
    }
  });
}

/** Asks for the PIN until the card accepts it, the card is blocked or the user cancels. */
export async function unlockCard(
  { cardReader, promptQueue }: DialogContext,
  bankName: string,
  { pinEntry, summaryRows = [] }: SecurityOptions = {},
): Promise<string> {
  for (let isRetry = false; ; isRetry = true) {
    const status = await readPinStatus(cardReader);
    const { remainingAttemptCount } = status;
    if (remainingAttemptCount === 0) {
      throw new KontorError('keys.cardBlocked', 'retry counter of the card PIN is 0');
    }
    const question = { kind: 'cardPin', isRetry, remainingAttemptCount, summaryRows } as const;
    const pin =
      pinEntry && !isRetry
        ? pinEntry.pin
        : await promptQueue.requestAnswer<string>(bankName, submit => ({ ...question, submit }));
    if (await verifyPin(cardReader, status, pin)) {
      return pin;
    }
  }
}

export function runWithCardSecurity<Result>(
  context: DialogContext,
  login: Login,
  options: SecurityOptions,
  work: (security: LoginSecurity) => Promise<Result>,
): Promise<Result> {
  const { bankName } = login;
  const { card, ...access } = getKeyAccess(login);
  return runWithCard(context, bankName, async cardId => {
    if (card?.id !== toHex(cardId)) {
      throw new KontorError('keys.wrongCard', `card is not that of login ${login.id}`, {
        bankName,
      });
    }
    await unlockCard(context, bankName, options);
    const medium = await openCardMedium(context.cardReader, cardId, card.signingKeyName);
    const profile = createKeyProfile({ ...access, crypto: context.keyCryptography, medium });
    return work({ profile, pinToSave: null });
  });
}
