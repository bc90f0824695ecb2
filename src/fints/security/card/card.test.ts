import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { runCommand } from './apdu';
import { verifyPin } from './cardPin';
import { findTlvValue } from './tlv';

function createScriptedReader(...responses) {
  const commands = [];
  async function transmitApdu(command) {
    commands.push(toHex(command));
    return fromHex(responses.shift());
  }
  return { commands, transmitApdu };
}

describe('runCommand', () => {
  const READ_RECORD = { header: [0xb2, 1, 4], expectsData: true };

  it('collects a response that the card delivers in parts', async () => {
    const reader = createScriptedReader('aa6101', 'bb9000');

    expect(toHex(await runCommand(reader, READ_RECORD))).toBe('aabb');
    expect(reader.commands).toEqual(['00b2010400', '00c0000001']);
  });

  it('repeats a command with the length that the card names', async () => {
    const reader = createScriptedReader('6c02', 'aabb9000');

    await runCommand(reader, READ_RECORD);

    expect(reader.commands).toEqual(['00b2010400', '00b2010402']);
  });

  it('uses extended lengths for more than 255 bytes', async () => {
    const reader = createScriptedReader('9000');

    await runCommand(reader, {
      header: [0x2a, 0x80, 0x86],
      data: new Uint8Array(257).fill(0xaa),
      expectsData: true,
    });

    expect(reader.commands).toEqual([`002a8086000101${'aa'.repeat(257)}0000`]);
  });
});

describe('verifyPin', () => {
  it.each([
    ['a PIN block', true, '00200003082512345fffffffff'],
    ['ASCII digits', false, '00200003053132333435'],
  ])('sends %s', async (_format, usesPinBlock, expectedCommand) => {
    const reader = createScriptedReader('9000');

    await verifyPin(reader, { usesPinBlock }, '12345');

    expect(reader.commands).toEqual([expectedCommand]);
  });
});

describe('findTlvValue', () => {
  it('follows a path across long lengths and two-byte tags', () => {
    expect(toHex(findTlvValue(fromHex('9f2201fff08103c30107'), 0xf0, 0xc3))).toBe('07');
  });
});
