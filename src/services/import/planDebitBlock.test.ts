import { buildDebitFile, createDebitContext } from '../../../test/helpers/debitContext';
import { readSepaFile } from './readSepaFile';
import { loadSepaParts, prepareSepaPart } from './sepaParts';

describe('a pain.008 file', () => {
  it.each([
    ['2027-04-01', '2027-04-01'],
    ['2027-04-03', '2027-04-05'],
    ['2027-03-01', '2027-03-22'],
  ])('that requests %s is collected on %s', async (requestedDate, executeOn) => {
    const { context, sendDraft } = await createDebitContext();
    const file = await readSepaFile(context, await buildDebitFile(requestedDate));
    const [{ sourceKey }] = await loadSepaParts(context, file);

    const order = await sendDraft(await prepareSepaPart(context, file, sourceKey));

    expect(order).toMatchObject({ kind: 'batchDebit', status: 'sent', executeOn });
  });
});
