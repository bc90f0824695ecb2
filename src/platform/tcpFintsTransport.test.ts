import { EventEmitter } from 'node:events';
import { createTcpFintsTransport } from './tcpFintsTransport';

const encode = text => Uint8Array.from(Buffer.from(text, 'latin1'));
const KEY_MESSAGE = encode("HNHBK:1:3+000000000099+300+0+1'HNVSK:998:3+RAH:10+4'");
const RESPONSE = encode("HNHBK:1:3+000000000043+300+0+1'HNHBS:2:1+1'");

async function openConnection(address = 'bank.invalid') {
  const socket = Object.assign(new EventEmitter(), { write: jest.fn(), destroy: jest.fn() });
  const openSocket = jest.fn(() => socket);
  const opening = createTcpFintsTransport(openSocket).connect(address);
  socket.emit('connect');
  return { socket, openSocket, connection: await opening };
}

describe('createTcpFintsTransport', () => {
  afterEach(() => jest.useRealTimers());

  it('connects to port 3000 by default', async () => {
    const { openSocket } = await openConnection();

    expect(openSocket).toHaveBeenCalledWith({ host: 'bank.invalid', port: 3000 });
  });

  it.each(['', 'bank.invalid/fints', 'bank.invalid:70000'])(
    'refuses the address "%s"',
    async address => {
      await expect(openConnection(address)).rejects.toMatchObject({ code: 'keys.addressInvalid' });
    },
  );

  it('joins a response that arrives in parts', async () => {
    const { socket, connection } = await openConnection();
    socket.write.mockImplementation(() => {
      socket.emit('data', RESPONSE.subarray(0, 15));
      setImmediate(() => socket.emit('data', RESPONSE.subarray(15, 30)));
      setImmediate(() => socket.emit('data', RESPONSE.subarray(30)));
    });

    expect(await connection.exchangeMessage(KEY_MESSAGE)).toEqual(RESPONSE);
  });

  it('never writes a PIN/TAN message', async () => {
    const { socket, connection } = await openConnection();
    const message = encode(
      "HNHBK:1:3+000000000099+300+0+1'HNVSK:998:3+PIN:2+998'HNVSD:999:1+@19@HNSHA:5:2+1++12345''",
    );

    await expect(connection.exchangeMessage(message)).rejects.toMatchObject({
      code: 'platform.bankAddressNotAllowed',
    });

    expect(socket.write).not.toHaveBeenCalled();
  });

  it('reports a connection that closes within a response', async () => {
    const { socket, connection } = await openConnection();
    socket.write.mockImplementation(() => {
      socket.emit('data', RESPONSE.subarray(0, 30));
      socket.emit('close');
    });

    await expect(connection.exchangeMessage(KEY_MESSAGE)).rejects.toMatchObject({
      code: 'platform.bankUnreachable',
    });
  });

  it('closes the socket after 30 s without a response', async () => {
    const { socket, connection } = await openConnection();
    jest.useFakeTimers();

    const failure = connection.exchangeMessage(KEY_MESSAGE).catch(error => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await failure).toMatchObject({ code: 'platform.bankTimeout' });
    expect(socket.destroy).toHaveBeenCalled();
  });
});
