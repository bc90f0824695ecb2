/* eslint-env es2022, node */
// Reads one account with lib-fints and prints the result as JSON. See readWithLibFints.ts.
import { FinTSClient, FinTSConfig } from 'lib-fints';

const { url, bankCode, userId, pin, tan, tanMethodId, accountNumber } = JSON.parse(process.argv[2]);
const client = new FinTSClient(
  FinTSConfig.forFirstTimeUse('TEST', '1', url, bankCode, userId, pin),
);

const convertToMinor = amount => Math.round(amount * 100);

function checkResponse(response) {
  if (!response.success) {
    throw new Error(`bank refused the request: ${JSON.stringify(response.bankAnswers)}`);
  }
  return response;
}

async function synchronise() {
  checkResponse(await client.synchronize());
  client.selectTanMethod(tanMethodId);
  const response = checkResponse(await client.synchronize());
  if (response.requiresTan) {
    checkResponse(await client.synchronizeWithTan(response.tanReference, tan));
  }
}

async function readAccount() {
  if (client.canGetPortfolio(accountNumber)) {
    const { portfolioStatement } = checkResponse(await client.getPortfolio(accountNumber));
    return { holdings: portfolioStatement.holdings };
  }
  if (client.canGetCreditCardStatements(accountNumber)) {
    const { statements } = checkResponse(await client.getCreditCardStatements(accountNumber));
    return { amountsMinor: statements.map(({ amount }) => convertToMinor(amount)) };
  }
  const { balance } = checkResponse(await client.getAccountBalance(accountNumber));
  const { statements } = checkResponse(await client.getAccountStatements(accountNumber));
  const transactions = statements.flatMap(statement => statement.transactions);
  return {
    balanceMinor: convertToMinor(balance.balance),
    amountsMinor: transactions.map(({ amount }) => convertToMinor(amount)),
  };
}

synchronise()
  .then(readAccount)
  .then(result => console.log(JSON.stringify(result)));
