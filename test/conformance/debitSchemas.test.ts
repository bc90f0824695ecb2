import { updateMandate } from '../../src/database/mandateRepository';
import { exportOrder } from '../../src/services/payments/exportOrder';
import { createDebitContext } from '../helpers/debitContext';
import { listSchemaErrors } from './schemaValidation';

describe.each(['pain.008.001.08', 'pain.008.001.08_GBIC_5'])('the schema %s', schemaName => {
  it('accepts the collection of 300 members that reaches the bank', async () => {
    const { bank, collectFees } = await createDebitContext({ memberCount: 300 });

    await collectFees();

    const [{ segment }] = bank.listExecutedOrders('HKDME');
    expect(await listSchemaErrors(segment.elements.at(-1)[0], schemaName)).toEqual([]);
  });

  it('accepts an exported collection with a changed account and its holder', async () => {
    const { context, collectFees, draftFees, listMandates } = await createDebitContext();
    await collectFees();
    const [{ id }] = await listMandates();
    await updateMandate(context.database, id, {
      iban: 'AT611904300234573201',
      bic: 'BKAUATWW',
      holderName: 'Müller & Söhne',
    });

    await exportOrder(context, (await draftFees())[0]);

    const [{ content }] = context.sharing.shareFile.mock.lastCall;
    expect(await listSchemaErrors(content, schemaName)).toEqual([]);
  });
});
