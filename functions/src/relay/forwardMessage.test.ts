import { text } from 'node:stream/consumers';
import { startLoopbackServer } from '../../../dev/server/loopbackServer';
import { forwardMessage, MAX_RESPONSE_BYTES } from './forwardMessage';

const MESSAGE = btoa("HNHBK:1:3+000000000031+300+0+1'");
const ANSWER = btoa("HNHBK:1:3+000000000050+300+1+1'HIRMS:2:2+0020::OK'");

describe('forwardMessage', () => {
  const handleRequest = jest.fn();
  let bank;

  beforeEach(async () => {
    handleRequest.mockReset();
    bank = await startLoopbackServer(handleRequest);
  });

  afterEach(() => bank.stop());

  const sendMessage = (timeoutMs = 30_000) =>
    forwardMessage(new URL(bank.origin), MESSAGE, timeoutMs);

  it('posts the message unmodified', async () => {
    handleRequest.mockImplementation(async (request, response) =>
      response.end(await text(request)),
    );

    expect(await sendMessage()).toBe(MESSAGE);
  });

  it('removes line breaks from the answer', async () => {
    handleRequest.mockImplementation((_request, response) =>
      response.end(ANSWER.replace(/.{20}/g, '$&\r\n')),
    );

    expect(await sendMessage()).toBe(ANSWER);
  });

  it('returns a FinTS answer that has an HTTP error status', async () => {
    handleRequest.mockImplementation((_request, response) => response.writeHead(400).end(ANSWER));

    expect(await sendMessage()).toBe(ANSWER);
  });

  it('rejects an answer that is not a FinTS message', async () => {
    handleRequest.mockImplementation((_request, response) => response.end('<h1>Wartung</h1>'));

    await expect(sendMessage()).rejects.toMatchObject({ code: 'bankUnreachable' });
  });

  it('does not follow a redirect', async () => {
    handleRequest.mockImplementation((_request, response) =>
      response.writeHead(307, { Location: '/moved' }).end(),
    );

    await expect(sendMessage()).rejects.toMatchObject({ code: 'bankUnreachable' });
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('does not resend after a dropped connection', async () => {
    handleRequest.mockImplementation(request => request.socket.destroy());

    await expect(sendMessage()).rejects.toMatchObject({ code: 'bankUnreachable' });
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('times out when the bank does not answer', async () => {
    await expect(sendMessage(50)).rejects.toMatchObject({ code: 'bankTimeout' });
  });

  it('times out when the answer stalls', async () => {
    handleRequest.mockImplementation((_request, response) => response.write(ANSWER));

    await expect(sendMessage(200)).rejects.toMatchObject({ code: 'bankTimeout' });
  });

  it('rejects an answer above the size limit', async () => {
    handleRequest.mockImplementation((_request, response) =>
      response.end(Buffer.alloc(MAX_RESPONSE_BYTES + 1, 'A')),
    );

    await expect(sendMessage()).rejects.toThrow(`exceeds ${MAX_RESPONSE_BYTES} bytes`);
  });
});
