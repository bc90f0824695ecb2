import { getLocalDate } from '../../src/domain/dates';
import { KontorError } from '../../src/domain/errors';
import { systemClock, type Clock } from '../../src/platform/clock';
import type { FintsTransport } from '../../src/platform/fintsTransport';
import { BANK_PROFILES, type BankProfile } from './bankProfiles';
import { createSampleOrders } from './data/heldOrders';
import { createLedger, RETENTION_DAY_COUNT, type Ledger } from './data/ledger';
import { createKeyUsers } from './protocol/keyUsers';
import { processMessage } from './protocol/processMessage';
import type { BankState, Challenge, ExecutedOrder } from './protocol/state';

export interface FakeBankOptions {
  clock?: Clock;
  seed?: number;
  /** How many days of generated bookings precede the start. With 0, none are ever generated. */
  historyDayCount?: number;
  /** The poll at which an undecided app approval succeeds. With `Infinity`, none does. */
  autoApprovalPollCount?: number;
}

export interface FakeBank extends Ledger {
  /** Reaches each bank in process, at any address that ends in `/<bank code>`. */
  transport: FintsTransport;
  /** Decides the open app approvals, as the customer would in the bank's app. */
  approveChallenge(): void;
  declineChallenge(): void;
  /** Approves and executes the open app approvals, if any, without waiting for a poll. */
  executeOpenApprovals(): Promise<void>;
  /** Returns the executed orders with the segment code `jobCode`, oldest first. */
  listExecutedOrders(jobCode: string): ExecutedOrder[];
}

function getBankAt(address: string): BankProfile {
  const bank = Object.values(BANK_PROFILES).find(({ code }) => address.endsWith(`/${code}`));
  if (!bank) {
    throw new KontorError('platform.bankAddressNotAllowed', `no fake bank at address ${address}`);
  }
  return bank;
}

function createTransport(state: BankState): FintsTransport {
  return {
    async checkAddress(address) {
      getBankAt(address);
    },
    async connect(address) {
      const bank = getBankAt(address);
      return { exchangeMessage: message => processMessage(state, bank, message), async close() {} };
    },
  };
}

function decideChallenges(state: BankState, decision: Challenge['decision']): void {
  const challenges = [...state.dialogs.values()].flatMap(dialog => dialog.challenge ?? []);
  if (challenges.length === 0) {
    throw new Error(`no open challenge for decision "${decision}"`);
  }
  for (const challenge of challenges) {
    challenge.decision = decision;
  }
}

/** Creates the three fictional banks with one shared ledger. */
export function createFakeBank({
  clock = systemClock,
  seed = 1,
  historyDayCount = RETENTION_DAY_COUNT,
  autoApprovalPollCount = 2,
}: FakeBankOptions = {}): FakeBank {
  let idCount = 0;
  const state: BankState = {
    clock,
    ledger: createLedger(seed, historyDayCount, () => getLocalDate(clock.getTimestamp())),
    autoApprovalPollCount,
    dialogs: new Map(),
    wrongPinCounts: new Map(),
    keyUsers: createKeyUsers(),
    authenticatedSystemIds: new Set(),
    executedOrders: [],
    heldOrders: historyDayCount > 0 ? createSampleOrders() : [],
    createId: prefix => `${prefix}${clock.getTimestamp().toString(36)}+${++idCount}`,
  };
  return {
    ...state.ledger,
    transport: createTransport(state),
    approveChallenge: () => decideChallenges(state, 'approved'),
    declineChallenge: () => decideChallenges(state, 'declined'),
    async executeOpenApprovals() {
      for (const { tanMethod, challenge } of state.dialogs.values()) {
        if (tanMethod?.kind === 'decoupled' && challenge) {
          challenge.decision = 'approved';
          await challenge.complete();
        }
      }
    },
    listExecutedOrders: jobCode =>
      state.executedOrders.filter(({ segment }) => segment.code === jobCode),
  };
}
