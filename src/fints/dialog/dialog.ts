import { KontorError } from '../../domain/errors';
import type { SegmentDefinition } from '../syntax/defineSegment';
import type { SegmentContent } from '../syntax/segment';
import { createSyntaxError } from '../syntax/syntaxError';
import type { TanMethod } from '../tan/tanMethods';
import { isBankError } from './bankError';
import { findJobVersion } from './bankParameters';
import { findReturnCode, hasReturnCode, RETURN_CODES, type BankResponse } from './bankResponse';
import { requiresTanSegment } from './clientState';
import type { MessageChannel } from './messageChannel';
import type { BankSession } from './bankSession';
import { buildTanRequest, completeTanStep } from './tanStep';

/** Ends the paging at a bank that returns touchdown points without end. */
const MAX_PAGE_COUNT = 5000;

export function createJobNotOfferedError(bankName: string, jobCode: string): KontorError {
  return new KontorError('fints.jobNotOffered', `${jobCode} is not offered`, { bankName });
}

/** An initialised dialog, in which jobs run one after another. */
export class Dialog {
  readonly session: BankSession;
  readonly tanMethod: TanMethod | null;
  private readonly channel: MessageChannel;

  constructor(channel: MessageChannel) {
    this.channel = channel;
    this.session = channel.session;
    this.tanMethod = channel.tanMethod;
  }

  /** Returns whether further jobs can run, which is of interest after one has failed. */
  isOpen(): boolean {
    return this.channel.isOpen();
  }

  /** Encodes an order in the highest version that both the bank and `job` support. */
  encodeOrder<Values>(job: SegmentDefinition<Values>, values: NoInfer<Values>): SegmentContent {
    const version = findJobVersion(this.session.state.bankParameters, job);
    if (version === undefined) {
      throw createJobNotOfferedError(this.session.bankName, job.code);
    }
    return job.encode(values, version);
  }

  /**
   * Runs a job that changes nothing at the bank, and returns the `result` segments of all pages.
   * It repeats the order on 3040 and 9075, so it must never be used for a payment.
   */
  async runReadJob<Values, Result>(
    job: SegmentDefinition<Values>,
    values: NoInfer<Values>,
    result: SegmentDefinition<Result>,
    handlePage?: (pageResults: NoInfer<Result>[]) => Promise<void>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    let touchdown: string | undefined;
    for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
      const response = await this.fetchPage(this.encodeOrder(job, { ...values, touchdown }));
      const pageResults = result.decodeAll(response.segments);
      const { executed, noEntries, moreData } = RETURN_CODES;
      if (pageResults.length === 0 && !hasReturnCode(response, executed, noEntries, moreData)) {
        throw createSyntaxError(`response to ${job.code} has no ${result.code}`);
      }
      await handlePage?.(pageResults);
      results.push(...pageResults);

      const continuation = findReturnCode(response, moreData);
      if (!continuation) {
        return results;
      }
      touchdown = continuation.parameters[0];
      if (!touchdown) {
        throw createSyntaxError(`3040 for ${job.code} has no touchdown point`);
      }
    }
    throw createSyntaxError(`${job.code} has more than ${MAX_PAGE_COUNT} pages`);
  }

  /** Sends an order exactly once, completes its TAN step and returns the final response. */
  async runWriteJob<Values>(
    job: SegmentDefinition<Values>,
    values: NoInfer<Values>,
  ): Promise<BankResponse> {
    return this.authoriseOrder(await this.submitOrder(this.encodeOrder(job, values)));
  }

  /** Sends `extraSegments`, `order` and, if the job requires it, HKTAN in one message, once. */
  async submitOrder(
    order: SegmentContent,
    extraSegments: SegmentContent[] = [],
  ): Promise<BankResponse> {
    const hasTanRequest = requiresTanSegment(this.session.state, order.code);
    const tanRequest = hasTanRequest ? buildTanRequest(this.channel, order.code) : [];
    try {
      return await this.sendSegments([...extraSegments, order, ...tanRequest]);
    } catch (error) {
      if (!hasTanRequest && isBankError(error, RETURN_CODES.authenticationRequired)) {
        const { state } = this.session;
        this.session.state = {
          ...state,
          extraTanJobCodes: [...state.extraTanJobCodes, order.code],
        };
      }
      throw error;
    }
  }

  /**
   * Answers the challenge in `response`, if it has one, and returns the order's final response.
   * `extraSegments` accompany the TAN or the first poll.
   */
  authoriseOrder(
    response: BankResponse,
    extraSegments: SegmentContent[] = [],
  ): Promise<BankResponse> {
    return completeTanStep(this.channel, response, extraSegments);
  }

  /** Sends `segments` as they are, once and without HKTAN. */
  sendSegments(segments: SegmentContent[]): Promise<BankResponse> {
    return this.channel.sendMessage(segments);
  }

  /** Ends the dialog. Never rejects. */
  close(): Promise<void> {
    return this.channel.close();
  }

  private async fetchPage(order: SegmentContent): Promise<BankResponse> {
    const hadTanRequest = requiresTanSegment(this.session.state, order.code);
    const response = await this.submitOrder(order).catch(error => {
      const wasTanRequestMissing =
        !hadTanRequest && isBankError(error, RETURN_CODES.authenticationRequired);
      if (wasTanRequestMissing && this.tanMethod && this.isOpen()) {
        return this.submitOrder(order);
      }
      throw error;
    });
    return this.authoriseOrder(response);
  }
}
