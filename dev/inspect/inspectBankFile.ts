import { readBankFile } from '../../src/formats/readBankFile';
import type { PaymentBlock } from '../../src/types/paymentDocument';

function describeOrders({ orders, requestedDate }: PaymentBlock): object[] {
  return orders.map(({ counterparty, ...order }) => ({
    requestedDate,
    counterpartyName: counterparty.name,
    counterpartyIban: counterparty.iban ?? null,
    ...order,
  }));
}

export async function inspectBankFile(bytes: Uint8Array): Promise<object> {
  const file = await readBankFile(bytes);
  const { format } = file;
  switch (file.kind) {
    case 'statements':
      return {
        format,
        entries: file.statements.flatMap(statement => statement.entries),
        statements: file.statements.map(({ entries, ...rest }) => ({
          ...rest,
          entryCount: entries.length,
        })),
      };
    case 'payments':
      return {
        format,
        entries: file.payments.blocks.flatMap(describeOrders),
        blocks: file.payments.blocks.map(({ orders, ...rest }) => ({
          ...rest,
          orderCount: orders.length,
        })),
      };
    case 'needsMapping':
      return {
        error: `CSV is ambiguous: the user must choose ${file.request.question}`,
        ...file.request,
      };
  }
}
