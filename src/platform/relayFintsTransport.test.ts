import { inspect } from 'node:util';
import { startLoopbackServer } from '../../dev/server/loopbackServer';
import { createRelayFintsTransport } from './relayFintsTransport';

const MESSAGE = Buffer.from("HNHBK:1:3+secret-pin'");

describe('exchangeMessage', () => {
  const handleRequest = jest.fn();
  let relay;
  let connection;

  beforeEach(async () => {
    handleRequest.mockReset();
    relay = await startLoopbackServer(handleRequest);
    connection = await createRelayFintsTransport(relay.origin).connect('https://bank.example/');
  });

  afterEach(() => relay.stop());

  it.each([
    [403, '{"error":"addressNotAllowed"}', 'platform.bankAddressNotAllowed'],
    [413, '{"error":"requestTooLarge"}', 'platform.messageTooLarge'],
    [502, '{"error":"bankUnreachable"}', 'platform.bankUnreachable'],
    [504, '{"error":"bankTimeout"}', 'platform.bankTimeout'],
    [503, 'Service Unavailable', 'platform.relayUnreachable'],
    [200, '<h1>Sign in to this Wi-Fi network</h1>', 'platform.relayUnreachable'],
    [200, '{"message":"%"}', 'platform.relayUnreachable'],
  ])('maps HTTP %i with %s to %s', async (status, body, expectedCode) => {
    handleRequest.mockImplementation((_request, response) => response.writeHead(status).end(body));

    await expect(connection.exchangeMessage(MESSAGE)).rejects.toMatchObject({ code: expectedCode });
  });

  it('does not resend after a dropped connection', async () => {
    handleRequest.mockImplementation(request => request.socket.destroy());

    await expect(connection.exchangeMessage(MESSAGE)).rejects.toMatchObject({
      code: 'platform.relayUnreachable',
    });
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('keeps the message out of the error', async () => {
    handleRequest.mockImplementation(request => request.socket.destroy());

    const [result] = await Promise.allSettled([connection.exchangeMessage(MESSAGE)]);

    expect(inspect(result.reason, { depth: 5 })).not.toContain(MESSAGE.toString('base64'));
  });
});
