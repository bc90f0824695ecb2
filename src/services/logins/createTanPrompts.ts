import type { TanPrompts } from '../../fints/tan/tanPrompts';
import type { SummaryRow } from '../../types/bankPrompt';
import type { PromptQueue } from './promptQueue';

/** Puts the questions of one bank's dialog into `queue`. */
export function createTanPrompts(
  queue: PromptQueue,
  bankName: string,
  summaryRows: SummaryRow[] = [],
): TanPrompts {
  return {
    selectTanMethod: methods =>
      queue.requestAnswer(bankName, submit => ({ kind: 'tanMethod', methods, submit })),
    selectTanMedium: mediumNames =>
      queue.requestAnswer(bankName, submit => ({ kind: 'tanMedium', mediumNames, submit })),
    requestTan: challenge =>
      queue.requestAnswer(bankName, submit => ({ kind: 'tan', challenge, summaryRows, submit })),
    showApproval(request) {
      let resolveConfirmation = (): void => {};
      const submit = (): void => resolveConfirmation();
      const prompt = queue.openPrompt(bankName, { kind: 'approval', request, summaryRows, submit });
      return {
        waitForConfirmation: () =>
          new Promise((resolve, reject) => {
            resolveConfirmation = resolve;
            prompt.cancellation.catch(reject);
          }),
        close: prompt.close,
      };
    },
  };
}
