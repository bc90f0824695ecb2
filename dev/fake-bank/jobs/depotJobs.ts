import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { createRandom } from '../data/random';
import { buildSegment, buildSuccessReply, type Reply } from '../protocol/reply';
import { formatAmount, formatDate } from '../protocol/values';
import { getOrderAccount } from './accountReference';
import type { Job, JobContext } from './job';

/** For a bond, `quantity` is the face amount and prices are hundredths of a percent. */
interface Position {
  isin: string;
  wkn: string;
  name: string;
  quantity: number;
  priceMinor: number;
  purchasePriceMinor: number;
  isBond?: boolean;
}

const POSITIONS: Position[] = [
  {
    isin: 'IE00B4L5Y983',
    wkn: 'A0RPWH',
    name: 'iShares Core MSCI World ETF',
    quantity: 112,
    priceMinor: 108_42,
    purchasePriceMinor: 86_15,
  },
  {
    isin: 'DE0007164600',
    wkn: '716460',
    name: 'SAP SE',
    quantity: 12,
    priceMinor: 231_60,
    purchasePriceMinor: 174_30,
  },
  {
    isin: 'DE000BASF111',
    wkn: 'BASF11',
    name: 'BASF SE',
    quantity: 30,
    priceMinor: 44_85,
    purchasePriceMinor: 51_20,
  },
  {
    isin: 'DE0001102606',
    wkn: '110260',
    name: 'Bundesanleihe 2032',
    quantity: 5000,
    priceMinor: 98_50,
    purchasePriceMinor: 96_10,
    isBond: true,
  },
];

function getValueMinor({ quantity, priceMinor, isBond }: Position): number {
  return (quantity * priceMinor) / (isBond ? 100 : 1);
}

function formatPosition(position: Position, date: string): string[] {
  const { isBond } = position;
  const price = formatAmount(position.priceMinor, 'EUR');
  return [
    ':16R:FIN',
    `:35B:ISIN ${position.isin}`,
    `/DE/${position.wkn}`,
    position.name,
    isBond ? `:90A::MRKT//PRCT/${price}` : `:90B::MRKT//ACTU/EUR${price}`,
    `:98A::PRIC//${date}`,
    `:93B::AGGR//${isBond ? 'FAMT' : 'UNIT'}/${position.quantity},`,
    `:19A::HOLD//EUR${formatAmount(getValueMinor(position), 'EUR')}`,
    ':70E::HOLD//1STK',
    `2${formatAmount(position.purchasePriceMinor, 'EUR')}${isBond ? '' : '+EUR'}`,
    ':16S:FIN',
  ];
}

function answerDepotQuery(context: JobContext): Reply {
  const account = getOrderAccount(context, 'national', ['depot']);
  const date = formatDate(context.state.ledger.getToday());
  const random = createRandom(date);
  const positions = POSITIONS.map(position => ({
    ...position,
    priceMinor: position.priceMinor + random.getInteger(-60, 60),
  }));
  const totalMinor = positions.reduce((sum, position) => sum + getValueMinor(position), 0);
  const lines = [
    ':16R:GENL',
    ':28E:1/ONLY',
    ':20C::SEME//NONREF',
    ':23G:NEWM',
    `:98A::STAT//${date}`,
    ':22F::STTY//CUST',
    `:97A::SAFE//${context.dialog.bank.code}/${account.number}`,
    ':17B::ACTI//Y',
    ':16S:GENL',
    ...positions.flatMap(position => formatPosition(position, date)),
    ':16R:ADDINFO',
    `:19A::HOLP//EUR${formatAmount(totalMinor, 'EUR')}`,
    ':16S:ADDINFO',
    '-',
  ];
  const statement = latin1fromString(lines.join('\r\n'));
  return buildSuccessReply(buildSegment('HIWPD', context.order.version, [statement]));
}

export const DEPOT_JOBS: Job[] = [
  {
    code: 'HKWPD',
    versions: { nordbank: [5, 6] },
    accountKinds: ['depot'],
    parameters: ['N', 'N', 'N'],
    tanPolicy: 'none',
    execute: answerDepotQuery,
  },
];
