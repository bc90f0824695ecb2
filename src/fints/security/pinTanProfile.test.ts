import { latin1toString } from '@exodus/bytes/single-byte.js';
import { serialiseSegments } from '../syntax/serialiseSegments';
import { buildControlReference } from './envelope';
import { createPinTanProfile } from './pinTanProfile';

const CONTEXT = {
  bankCode: '99990001',
  userId: 'anna',
  systemId: 'SYS1',
  tanMethodId: '940',
  timestamp: new Date('2027-03-18T12:30:45').getTime(),
};

function formatHeader([header]) {
  return latin1toString(serialiseSegments([header]));
}

describe('createPinTanProfile', () => {
  it('writes the elements of HNSHK in the order of the standard', async () => {
    const segments = await createPinTanProfile('12345').sign([], CONTEXT);

    expect(formatHeader(segments)).toBe(
      `HNSHK:2:4+PIN:2+940+${buildControlReference(CONTEXT)}+1+1+1::SYS1+1+1:20270318:123045+1:999:1+6:10:16+280:99990001:anna:S:0:0'`,
    );
  });

  it('writes the elements of HNVSK in the order of the standard', async () => {
    const segments = await createPinTanProfile('12345').encrypt([], CONTEXT);

    expect(formatHeader(segments)).toBe(
      "HNVSK:998:3+PIN:2+998+1+1::SYS1+1:20270318:123045+2:2:13:@8@00000000:5:1+280:99990001:anna:V:0:0+0'",
    );
  });
});
