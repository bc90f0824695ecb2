import { connectFakeCard } from '../../../test/helpers/keyLogins';
import { createPaymentContext } from '../../../test/helpers/paymentContext';
import { getLogin } from '../../database/loginRepository';

function createCardContext() {
  return createPaymentContext({ connectLogin: connectFakeCard }).then(setup => {
    setup.prompts.cardPin.mockClear();
    return { ...setup, reader: setup.context.cardReader };
  });
}

describe('a chip-card login', () => {
  it('trusts the bank key whose fingerprint is on the card', async () => {
    const { prompts } = await createCardContext();

    expect(prompts.bankKey).not.toHaveBeenCalled();
  });

  it('never stores the card PIN', async () => {
    const { context, loginId } = await createCardContext();

    expect((await getLogin(context.database, loginId)).pin).toBeNull();
  });

  it('waits for a reader and then for a card', async () => {
    const { reader, prompts, refreshBank } = await createCardContext();
    reader.setState('unplugged');
    prompts.card.mockImplementation(prompt => {
      reader.setState(prompt.problem === 'noReader' ? 'empty' : 'cardInserted');
      setImmediate(prompt.submit);
    });

    await refreshBank();

    expect(prompts.card.mock.calls.map(([{ problem }]) => problem)).toEqual(['noReader', 'noCard']);
  });

  it('counts the remaining attempts down until the card is blocked', async () => {
    const { prompts, refreshBank } = await createCardContext();
    prompts.cardPin.mockImplementation(prompt => prompt.submit('000000'));

    await expect(refreshBank()).rejects.toMatchObject({ code: 'keys.cardBlocked' });

    expect(prompts.cardPin.mock.calls.map(([prompt]) => prompt.remainingAttemptCount)).toEqual([
      3, 2, 1,
    ]);
  });

  it('refuses another card before it asks for the PIN', async () => {
    const { reader, prompts, refreshBank } = await createCardContext();
    await reader.replaceCard();

    await expect(refreshBank()).rejects.toMatchObject({ code: 'keys.wrongCard' });

    expect(prompts.cardPin).not.toHaveBeenCalled();
  });

  it('fails an order if the card is removed before it is signed', async () => {
    const { context, reader, bank, sendNewOrder } = await createCardContext();
    jest.spyOn(context.log, 'recordMessage').mockImplementation(() => reader.setState('empty'));

    const order = await sendNewOrder();

    expect(order).toMatchObject({ status: 'failed', error: { code: 'keys.cardRemoved' } });
    expect(bank.listExecutedOrders('HKCCS')).toEqual([]);
  });

  it('leaves an order unknown if the card is removed before the answer is decrypted', async () => {
    const { reader, bank, exchangeMessage, sendNewOrder } = await createCardContext();
    exchangeMessage.mockImplementation(async (message, connection) => {
      const response = await connection.exchangeMessage(message);
      if (bank.listExecutedOrders('HKCCS').length > 0) {
        reader.setState('empty');
      }
      return response;
    });

    expect((await sendNewOrder()).status).toBe('unknown');
  });
});
