import { PromptQueue } from './promptQueue';

const requestTan = (queue, bankName) =>
  queue.requestAnswer(bankName, submit => ({ kind: 'tan', submit }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PromptQueue', () => {
  it('moves on to the next bank after an answer', async () => {
    const queue = new PromptQueue();
    const firstAnswer = requestTan(queue, 'Musterbank');
    requestTan(queue, 'Nordbank');

    queue.getPrompts()[0].submit('123456');

    expect(await firstAnswer).toBe('123456');
    expect(queue.getPrompts()).toMatchObject([{ bankName: 'Nordbank' }]);
  });

  it('closes a prompt that is unanswered for 5 min', async () => {
    const queue = new PromptQueue();
    const answer = requestTan(queue, 'Musterbank');

    jest.advanceTimersByTime(5 * 60_000);

    await expect(answer).rejects.toMatchObject({ code: 'logins.inputTimeout' });
    expect(queue.getPrompts()).toEqual([]);
  });
});
