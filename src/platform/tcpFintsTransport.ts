import { latin1toString } from '@exodus/bytes/single-byte.js';
import { KontorError } from '../domain/errors';
import { concatenateBytes } from '../utils/concatenateBytes';
import type { FintsConnection, FintsTransport } from './fintsTransport';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;
const TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTE_COUNT = 50 * 2 ** 20;

const ADDRESS_PATTERN = /^([a-z\d-]+(?:\.[a-z\d-]+)+)(?::([1-9]\d*))?$/i;
const SIZE_HEADER_PATTERN = /^HNHBK:1:\d\+(\d{12})/;
const SIZE_HEADER_BYTE_COUNT = 22;
const KEY_ENVELOPE_PATTERN = /^HNHBK(?:[^'?]|\?.)*'HNVSK:\d+:\d+\+(?:RAH|RDH):/;

interface Endpoint {
  host: string;
  port: number;
}

/** What the sockets of react-native-tcp-socket and Node have in common. */
export interface TcpSocket {
  on(event: 'data', listener: (chunk: Uint8Array | string) => void): unknown;
  on(event: 'connect' | 'close' | 'error', listener: () => void): unknown;
  write(data: Uint8Array): unknown;
  destroy(): unknown;
}

function parseEndpoint(address: string): Endpoint {
  const [, host, port = DEFAULT_PORT] = ADDRESS_PATTERN.exec(address) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    throw new KontorError('keys.addressInvalid', 'address is not of the form host[:port]');
  }
  return { host, port: Number(port) };
}

/** A PIN or TAN stands in HNSHA, which only a key envelope hides. An anonymous message has none. */
function checkConfidentiality(message: Uint8Array): void {
  const text = latin1toString(message);
  if (!KEY_ENVELOPE_PATTERN.test(text) && text.includes('HNSHA')) {
    throw new KontorError('platform.bankAddressNotAllowed', 'PIN/TAN message on a TCP connection');
  }
}

class TcpConnection implements FintsConnection {
  private readonly socket: TcpSocket;
  private chunks: Uint8Array[] = [];
  private receivedByteCount = 0;
  private status: 'connecting' | 'open' | 'closed' = 'connecting';
  private handleChange = (): void => {};

  constructor(socket: TcpSocket) {
    this.socket = socket;
    socket.on('connect', () => this.setStatus('open'));
    socket.on('close', () => this.setStatus('closed'));
    socket.on('error', () => this.setStatus('closed'));
    socket.on('data', chunk => {
      // A socket delivers strings only after `setEncoding`.
      this.chunks.push(chunk as Uint8Array);
      this.receivedByteCount += chunk.length;
      this.handleChange();
    });
  }

  waitUntilOpen(): Promise<void> {
    return this.waitUntil(() => this.status === 'open');
  }

  async exchangeMessage(message: Uint8Array): Promise<Uint8Array> {
    checkConfidentiality(message);
    try {
      await this.waitUntilOpen();
      this.chunks = [];
      this.receivedByteCount = 0;
      this.socket.write(message);
      return await this.readMessage();
    } catch (error) {
      // A late response must not be taken for the answer to the next message.
      await this.close();
      throw error;
    }
  }

  async close(): Promise<void> {
    this.setStatus('closed');
    this.socket.destroy();
  }

  /** Only the size in HNHBK delimits a message. */
  private async readMessage(): Promise<Uint8Array> {
    await this.waitUntil(() => this.receivedByteCount >= SIZE_HEADER_BYTE_COUNT);
    const header = concatenateBytes(this.chunks).subarray(0, SIZE_HEADER_BYTE_COUNT);
    const byteCount = Number(SIZE_HEADER_PATTERN.exec(latin1toString(header))?.[1]);
    if (!byteCount || byteCount > MAX_RESPONSE_BYTE_COUNT) {
      throw new KontorError('fints.notFintsResponse', 'response has no valid size in HNHBK');
    }
    await this.waitUntil(() => this.receivedByteCount >= byteCount);
    return concatenateBytes(this.chunks).subarray(0, byteCount);
  }

  private setStatus(status: 'open' | 'closed'): void {
    this.status = status;
    this.handleChange();
  }

  private waitUntil(isSatisfied: () => boolean): Promise<void> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<void>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new KontorError('platform.bankTimeout', `no answer in ${TIMEOUT_MS} ms`)),
        TIMEOUT_MS,
      );
      this.handleChange = () => {
        if (isSatisfied()) {
          resolve();
        } else if (this.status === 'closed') {
          reject(new KontorError('platform.bankUnreachable', 'TCP connection is closed'));
        }
      };
      this.handleChange();
    }).finally(() => clearTimeout(timer));
  }
}

/** Reaches a bank at `host[:port]` without TLS, with one connection per dialog. */
export function createTcpFintsTransport(
  openSocket: (endpoint: Endpoint) => TcpSocket,
): FintsTransport {
  return {
    async checkAddress(address) {
      parseEndpoint(address);
    },

    async connect(address) {
      const connection = new TcpConnection(openSocket(parseEndpoint(address)));
      try {
        await connection.waitUntilOpen();
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    },
  };
}
