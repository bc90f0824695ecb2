import { startFunctionsEmulator } from '../../dev/server/firebaseEmulators';
import { startLoopbackServer } from '../../dev/server/loopbackServer';
import { createRelayFintsTransport } from '../../src/platform/relayFintsTransport';

const PIN = 'secret-pin';
const MESSAGE = Buffer.from(`HNHBK:1:3+000000000058+300+0+1'HNSHA:2:2+1++${PIN}'`, 'latin1');
const ANSWER = Buffer.from(
  "HNHBK:1:3+000000000066+300+1+1'HIRMS:2:2:3+0030::TAN benötigt'",
  'latin1',
);

describe('relayFints', () => {
  const handleRequest = jest.fn((_request, response) => response.end(ANSWER.toString('base64')));
  let listedBank;
  let unlistedBank;
  let emulator;
  let transport;

  beforeAll(async () => {
    listedBank = await startLoopbackServer(handleRequest);
    unlistedBank = await startLoopbackServer(handleRequest);
    emulator = await startFunctionsEmulator({
      environment: { ADDITIONAL_BANK_ORIGINS: listedBank.origin },
    });
    transport = createRelayFintsTransport(emulator.url);
  });

  beforeEach(() => handleRequest.mockClear());

  afterAll(() => Promise.all([emulator?.stop(), listedBank.stop(), unlistedBank.stop()]));

  async function sendMessage(bank, message = MESSAGE) {
    const connection = await transport.connect(`${bank.origin}/fints`);
    return Buffer.from(await connection.exchangeMessage(message));
  }

  it("returns the bank's answer with its HIRMS codes, byte for byte", async () => {
    expect(await sendMessage(listedBank)).toEqual(ANSWER);
  });

  it('does not contact an unlisted origin', async () => {
    await expect(sendMessage(unlistedBank)).rejects.toMatchObject({
      code: 'platform.bankAddressNotAllowed',
    });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('does not forward a body that is not a FinTS message', async () => {
    await expect(sendMessage(listedBank, Buffer.from('name=value'))).rejects.toThrow('HTTP 400');
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('forwards a request just below 10 MB', async () => {
    const largeMessage = Buffer.concat([MESSAGE, Buffer.alloc(7 * 1024 * 1024)]);

    expect(await sendMessage(listedBank, largeMessage)).toEqual(ANSWER);
  });

  it('refuses a request above 10 MB', async () => {
    const largeMessage = Buffer.concat([MESSAGE, Buffer.alloc(8 * 1024 * 1024)]);

    await expect(sendMessage(listedBank, largeMessage)).rejects.toMatchObject({
      code: 'platform.messageTooLarge',
    });
  });

  it('refuses a GET request', async () => {
    expect((await fetch(`${emulator.url}/relayFints`)).status).toBe(405);
  });

  it('accepts a listed address without contacting the bank', async () => {
    await transport.checkAddress(listedBank.origin);

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('rejects an unlisted address in the address check', async () => {
    await expect(transport.checkAddress(unlistedBank.origin)).rejects.toMatchObject({
      code: 'platform.bankAddressNotAllowed',
    });
  });

  it('logs no message', async () => {
    await sendMessage(listedBank);

    expect(emulator.getOutput()).toContain('Beginning execution');
    for (const secret of [PIN, MESSAGE.toString('base64'), ANSWER.toString('base64')]) {
      expect(emulator.getOutput()).not.toContain(secret);
    }
  });
});
