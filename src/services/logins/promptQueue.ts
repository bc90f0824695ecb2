import { KontorError } from '../../domain/errors';
import type { BankPrompt, BankQuestion } from '../../types/bankPrompt';
import { limitInputWait } from './limitInputWait';

export interface OpenPrompt {
  /** Rejects with `common.cancelled` when the user cancels. Never resolves. */
  cancellation: Promise<never>;
  close(): void;
}

/**
 * The questions of all running bank dialogs, shown one at a time in order of arrival.
 * It lies outside Redux, so that no PIN or TAN passes through an action.
 */
export class PromptQueue {
  private prompts: readonly BankPrompt[] = [];
  private readonly listeners = new Set<() => void>();
  private nextId = 1;

  getPrompts = (): readonly BankPrompt[] => this.prompts;

  /** Returns the unsubscriber. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Queues `question` until the caller closes it or the user cancels. */
  openPrompt(bankName: string, question: BankQuestion): OpenPrompt {
    const id = this.nextId++;
    const close = (): void => this.setPrompts(this.prompts.filter(prompt => prompt.id !== id));
    const cancellation = new Promise<never>((_resolve, reject) => {
      const cancel = (): void => {
        close();
        reject(new KontorError('common.cancelled', `${question.kind} prompt was cancelled`));
      };
      this.setPrompts([...this.prompts, { ...question, id, bankName, cancel }]);
    });
    // The user can cancel while the caller awaits a poll instead of this promise.
    cancellation.catch(() => {});
    return { cancellation, close };
  }

  /** Queues a question and resolves with its answer. */
  requestAnswer<Answer>(
    bankName: string,
    buildQuestion: (submit: (answer: Answer) => void) => BankQuestion,
  ): Promise<Answer> {
    let prompt: OpenPrompt;
    const answer = new Promise<Answer>((resolve, reject) => {
      prompt = this.openPrompt(bankName, buildQuestion(resolve));
      prompt.cancellation.catch(reject);
    });
    return limitInputWait(answer).finally(() => prompt.close());
  }

  cancelAll(): void {
    this.prompts.forEach(prompt => prompt.cancel());
  }

  private setPrompts(prompts: readonly BankPrompt[]): void {
    this.prompts = prompts;
    this.listeners.forEach(listener => listener());
  }
}
