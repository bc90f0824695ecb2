import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { buildItem, createPaymentContext } from '../helpers/paymentContext';
import { listSchemaErrors } from './schemaValidation';

const SCHEDULE = {
  firstDate: '2027-04-01',
  unit: 'month',
  interval: 1,
  executionDay: 1,
  lastDate: null,
};

describe('the document that reaches the bank', () => {
  it.each([
    ['HKCCS', { items: [buildItem({ name: 'Müller & Söhne', purpose: '' })] }],
    ['HKCCS', { items: [buildItem({ purpose: '', creditorReference: 'RF18539007547034' })] }],
    ['HKIPZ', { kind: 'instant' }],
    ['HKCUM', { kind: 'internal', items: [buildItem({ iban: FAKE_ACCOUNTS.savings.iban })] }],
    ['HKCSE', { kind: 'scheduled', executeOn: '2027-03-25' }],
    ['HKCCM', { kind: 'batch', items: [buildItem(), buildItem()], categoryPurposeCode: 'SALA' }],
    ['HKCME', { kind: 'batch', executeOn: '2027-03-25', isBatchBooking: false }],
    ['HKCDE', { kind: 'standing', schedule: SCHEDULE }],
  ])('in %s conforms to the ISO and GBIC schemas', async (jobCode, content) => {
    const { bank, sendNewOrder } = await createPaymentContext();

    await sendNewOrder(content);

    const [{ segment }] = bank.listExecutedOrders(jobCode);
    const document = segment.elements.flat().find(member => typeof member !== 'string');
    expect(await listSchemaErrors(document, 'pain.001.001.09')).toEqual([]);
    expect(await listSchemaErrors(document, 'pain.001.001.09_GBIC_5')).toEqual([]);
  });
});
