import { readMt535 } from './readMt535';

const HEADER = [':16R:GENL', ':97A::SAFE//99990002/4711', ':17B::ACTI//Y', ':16S:GENL'];
const SECURITY = [':16R:FIN', ':35B:ISIN DE000TEST001', '/DE/TEST00', 'Muster AG', 'Namensaktien'];

const readPosition = (...lines) => readMt535([...HEADER, ...SECURITY, ...lines].join('\r\n'));

describe('readMt535', () => {
  it('reads a holding that is quoted in another currency', async () => {
    const { holdings } = await readPosition(
      ':90B::MRKT//ACTU/USD20,5',
      ':98A::PRIC//20270108',
      ':93B::AGGR//UNIT/2,5',
      ':19A::HOLD//EUR47,1',
      ':70E::HOLD//1STK',
      '218,75+EUR',
      ':16S:FIN',
    );

    expect(holdings).toEqual([
      {
        name: 'Muster AG Namensaktien',
        isin: 'DE000TEST001',
        wkn: 'TEST00',
        quantity: 2.5,
        price: 20.5,
        priceCurrency: 'USD',
        isPercentagePrice: false,
        priceDate: '2027-01-08',
        purchasePrice: 18.75,
        valueMinor: 4710,
        currency: 'EUR',
      },
    ]);
  });

  it('values a face amount of 5,000 at 98.5 % as 4,925.00', async () => {
    const { holdings } = await readPosition(
      ':90A::MRKT//PRCT/98,5',
      ':93B::AGGR//FAMT/5000,',
      ':16S:FIN',
    );

    expect(holdings[0].valueMinor).toBe(492_500);
  });

  it('reads an empty depot', async () => {
    const { holdings } = await readMt535(HEADER.join('\n').replace('ACTI//Y', 'ACTI//N'));

    expect(holdings).toEqual([]);
  });

  it('rejects a statement that ends inside a holding', async () => {
    await expect(readPosition(':93B::AGGR//UNIT/2,')).rejects.toMatchObject({
      code: 'formats.truncated',
    });
  });

  it('names a holding without a quantity', async () => {
    await expect(readPosition(':16S:FIN')).rejects.toMatchObject({
      parameters: { field: 'quantity', position: 1 },
    });
  });
});
