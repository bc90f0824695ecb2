import type { Segment } from '../../../src/fints/syntax/segment';
import type { Clock } from '../../../src/platform/clock';
import type { KeyPurpose, RsaPublicKey } from '../../../src/types/keys';
import type { DocumentOrder } from '../../../src/types/paymentDocument';
import type { BankId, BankProfile, TanMethodProfile } from '../bankProfiles';
import type { HeldOrder } from '../data/heldOrders';
import type { Ledger } from '../data/ledger';
import type { TestLogin } from '../testLogins';
import type { Reply } from './reply';

export interface Challenge {
  orderReference: string;
  decision: 'open' | 'approved' | 'declined';
  pollCount: number;
  /** Carries out what the challenge protects. A further call returns the first result. */
  complete(): Promise<Reply> | Reply;
}

/** A Verification of Payee that awaits its HKVPA. */
export interface Verification {
  id: string;
  orderContent: string;
  transfers: DocumentOrder[];
}

export interface KeyUser {
  login: TestLogin;
  keys: Record<KeyPurpose, RsaPublicKey>;
  activatedAt: number;
  /** The last signature counter, by card ID or system ID. */
  lastCounters: Map<string, number>;
}

export interface Dialog {
  id: string;
  bank: BankProfile;
  /** `null` in an anonymous dialog. */
  login: TestLogin | null;
  /** Set with a key file or a chip card, whose signature replaces the TAN. */
  keyUser: KeyUser | null;
  /** `null` with the one-step security function 999. */
  tanMethod: TanMethodProfile | null;
  lastMessageNumber: number;
  isAuthenticated: boolean;
  challenge: Challenge | null;
  verification: Verification | null;
  /** The entry offset of each touchdown point that was issued in this dialog. */
  touchdownOffsets: Map<string, number>;
}

export interface ExecutedOrder {
  bankId: BankId;
  segment: Segment;
}

export interface BankState {
  clock: Clock;
  ledger: Ledger;
  autoApprovalPollCount: number;
  dialogs: Map<string, Dialog>;
  /** By bank code and user ID. */
  wrongPinCounts: Map<string, number>;
  /** By bank code and user ID. */
  keyUsers: Map<string, KeyUser>;
  authenticatedSystemIds: Set<string>;
  executedOrders: ExecutedOrder[];
  heldOrders: HeldOrder[];
  /** Returns a new identifier. Like those of real banks, it contains a FinTS delimiter. */
  createId(prefix: string): string;
}
