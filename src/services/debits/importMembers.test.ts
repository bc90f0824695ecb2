import { createDebitContext } from '../../../test/helpers/debitContext';
import { updateMandate } from '../../database/mandateRepository';
import { saveMandate } from './mandateRegister';

const HEADER = 'Name;IBAN;Mandatsreferenz;Mandatsdatum;Beitrag;BIC\n';
const IBAN = 'DE89370400440532013000';

let club;

beforeEach(async () => {
  club = await createDebitContext({ memberCount: 0 });
});

describe('importMembers', () => {
  it('marks a mandate as expired that is older than 36 months', async () => {
    await club.importList(`${HEADER}Anna Bauer;${IBAN};M-1;01.02.2015`);

    expect(await club.listMandates()).toMatchObject([{ status: 'expired' }]);
  });

  it('applies the given last collection to old mandates only', async () => {
    await club.importList(
      `${HEADER}Anna Bauer;${IBAN};M-1;01.02.2015\nBen Otto;${IBAN};M-2;01.02.2027`,
      { lastCollectedOn: '2026-04-01' },
    );

    expect(await club.listMandates()).toMatchObject([
      { status: 'active', lastCollectedOn: '2026-04-01' },
      { status: 'active', lastCollectedOn: null },
    ]);
  });

  it('stores nothing if one mandate is dated in the future', async () => {
    const list = `${HEADER}Anna Bauer;${IBAN};M-1;01.02.2026\nBen Otto;${IBAN};M-2;01.02.2028`;

    await expect(club.importList(list)).rejects.toMatchObject({ parameters: { name: 'Ben Otto' } });
    expect(await club.listMandates()).toEqual([]);
  });
});

describe('with a stored mandate', () => {
  let stored;

  beforeEach(async () => {
    await club.importList(`${HEADER}Anna Bauer;${IBAN};M-1;01.02.2026;96,00;COBADEFFXXX`);
    [stored] = await club.listMandates();
  });

  it('an import updates it by its reference in any case', async () => {
    await club.importList(`${HEADER}Anna Otto;${IBAN};m-1;01.02.2026;120,00`);

    expect(await club.listMandates()).toMatchObject([
      { id: stored.id, name: 'Anna Otto', feeMinor: 120_00 },
    ]);
  });

  it('an import without a fee column keeps its fee', async () => {
    await club.importList(
      `Name;IBAN;Mandatsreferenz;Mandatsdatum\nAnna Bauer;${IBAN};M-1;01.02.2026`,
    );

    expect(await club.listMandates()).toMatchObject([{ feeMinor: 96_00 }]);
  });

  it.each(['0,00', ''])('an import with the fee "%s" removes its fee', async fee => {
    await club.importList(`${HEADER}Anna Bauer;${IBAN};M-1;01.02.2026;${fee}`);

    expect(await club.listMandates()).toMatchObject([{ feeMinor: null }]);
  });

  it('an import with a new IBAN drops the old BIC', async () => {
    await club.importList(`${HEADER}Anna Bauer;AT611904300234573201;M-1;01.02.2026`);

    expect(await club.listMandates()).toMatchObject([{ bic: null }]);
  });

  it('an import does not undo its revocation', async () => {
    await updateMandate(club.context.database, stored.id, { isRevoked: true });

    await club.importList(`${HEADER}Anna Bauer;${IBAN};M-1;01.02.2026`);

    expect(await club.listMandates()).toMatchObject([{ status: 'revoked' }]);
  });

  it('saveMandate refuses a second mandate with its reference', async () => {
    const edit = { accountId: stored.accountId, fields: { ...stored, reference: 'm-1' } };

    await expect(saveMandate(club.context.database, edit)).rejects.toMatchObject({
      code: 'debits.referenceTaken',
    });
  });
});
