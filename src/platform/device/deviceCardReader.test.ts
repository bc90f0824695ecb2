import { deviceCardReader } from './deviceCardReader';
import NativeCardReader from './specs/NativeCardReader';

jest.mock('./specs/NativeCardReader', () => ({ connectCard: jest.fn(), transmitApdu: jest.fn() }));

describe('deviceCardReader', () => {
  it('passes APDUs in base64', async () => {
    NativeCardReader.transmitApdu.mockResolvedValue('kAA=');

    const response = await deviceCardReader.transmitApdu(Uint8Array.of(0x00, 0xa4, 0x00, 0x0c));

    expect(NativeCardReader.transmitApdu).toHaveBeenCalledWith('AKQADA==');
    expect([...response]).toEqual([0x90, 0x00]);
  });

  it('reports a failed transmission as a removed card', async () => {
    NativeCardReader.transmitApdu.mockRejectedValue(new Error('The card did not answer'));

    await expect(deviceCardReader.transmitApdu(Uint8Array.of(0))).rejects.toMatchObject({
      code: 'keys.cardRemoved',
    });
  });

  it('reports a reader that cannot be opened', async () => {
    NativeCardReader.connectCard.mockRejectedValue(new Error('The reader is in use'));

    await expect(deviceCardReader.connectCard('Reader')).rejects.toMatchObject({
      code: 'keys.readerUnusable',
    });
  });
});
