import { completeFirstRun } from '../../../dev/browser/bankSteps';
import { type BrowserFile, chooseFile, receiveSharedFile } from '../../../dev/browser/fileSteps';
import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import { buildIban } from '../../../dev/fake-bank/data/identifiers';
import { addBankDays } from '../../../src/domain/bankCalendar';
import { getLocalDate } from '../../../src/domain/dates';
import { IMMEDIATE_EXECUTION_DATE } from '../../../src/formats/pain/painVersions';
import { writeTransfers } from '../../../src/formats/pain/writeTransfers';
import type { TransferBlock } from '../../../src/types/paymentDocument';
import type { Scene } from '../scene';

const TOAST_DURATION_MS = 4000;

const INVOICE_BLOCK: TransferBlock = {
  id: 'INVOICES',
  owner: { name: FAKE_ACCOUNTS.current.holderName, iban: FAKE_ACCOUNTS.current.iban ?? '' },
  requestedDate: IMMEDIATE_EXECUTION_DATE,
  service: 'sepa',
  orders: ['Druckerei Albrecht', 'Aylin Demir', 'Getränke Hoffmann & Söhne'].map((name, index) => ({
    counterparty: { name, iban: buildIban('99990009', `471100${index}`) },
    amountMinor: 184_90 + index * 57_35,
    currency: 'EUR',
    purpose: `Beleg 27-031${index}`,
  })),
};

const SALARY_BLOCK: TransferBlock = {
  ...INVOICE_BLOCK,
  id: 'SALARIES',
  requestedDate: addBankDays(getLocalDate(Date.now()), 5),
  categoryPurposeCode: 'SALA',
};

async function buildPaymentFile(blocks: TransferBlock[]): Promise<BrowserFile> {
  const options = { version: 'pain.001.001.09', createdAt: Date.now() } as const;
  return {
    name: 'Zahlungslauf.xml',
    content: await writeTransfers({ messageId: 'RUN', blocks }, options),
  };
}

function buildCsvFile(...lines: string[]): BrowserFile {
  return { name: 'Download.csv', content: Buffer.from(`${lines.join('\n')}\n`) };
}

export const scenes: Scene[] = [
  {
    name: 'without-accounts',
    async run(context) {
      const { page, t, captureScreen, pressButton, openTab } = context;
      await completeFirstRun(context);
      await openTab(t('tabs.More'));
      await captureScreen('more');
      for (const feature of ['statements', 'export'] as const) {
        await pressButton(t(`files:${feature}.title`));
        await captureScreen(`${feature}-no-accounts`);
        await pressButton(t('back'));
      }
      await pressButton(t('files:sepa.title'));
      await captureScreen('sepa-start');
      await chooseFile(context, t('files:chooseFile'), await buildPaymentFile([INVOICE_BLOCK]));
      await page.getByText(t('files:sepa.cannotSend')).waitFor();
      await captureScreen('sepa-unknown-account');
    },
  },
  {
    name: 'first-import',
    async run(context) {
      const { page, t, captureScreen, pressButton } = context;
      await completeFirstRun(context);
      await pressButton(t('files:importFile'));
      await captureScreen('import-start');
      await chooseFile(
        context,
        t('files:chooseFile'),
        buildCsvFile('Datum;Betrag', '32.01.2027;1,00'),
      );
      await captureScreen('import-refused');

      const table = buildCsvFile(
        'Fecha;Name;Importe;Currency',
        '01/02/2026;Buchladen am Markt;-24,90;EUR',
        '03/02/2026;Jonas Weber;60,00;EUR',
        '04/02/2026;Paper Supply Inc.;-18,00;USD',
      );
      await chooseFile(context, t('files:chooseAnotherFile'), table);
      for (const [field, heading] of [
        ['bookingDate', 'Fecha'],
        ['amount', 'Importe'],
      ] as const) {
        await pressButton(`${t(`files:mapping.fields.${field}`)}: ${t('choose')}`);
        await page.getByRole('radio', { name: heading }).last().click();
      }
      await captureScreen('import-columns');
      await pressButton(t('continue'));
      await captureScreen('import-notation');
      await pressButton(/Feb/);
      await captureScreen('import-currencies');
      await pressButton(t('files:history.submit'));
      await page.getByText(t('files:history.rulesApplied')).waitFor();
      await captureScreen('import-result');
    },
  },
  {
    name: 'sepa-file',
    isFilled: true,
    async run(context) {
      const { page, t, captureScreen, pressButton, openTab } = context;
      async function openPaymentFile(blocks: TransferBlock[]): Promise<void> {
        await pressButton(t('files:sepa.title'));
        await chooseFile(context, t('files:chooseFile'), await buildPaymentFile(blocks));
      }

      await openTab(t('tabs.More'));
      await openPaymentFile([INVOICE_BLOCK]);
      await captureScreen('sepa-preview');
      await pressButton(t('back'));

      await openPaymentFile([INVOICE_BLOCK, SALARY_BLOCK]);
      for (const number of [1, 2]) {
        await captureScreen(`sepa-part-${number}`);
        await pressButton(t('files:sepa.reviewPart', { number, partCount: 2 }));
        await pressButton(t('payments:review.send'));
        await page.getByText(t('payments:result.titles.sent')).first().waitFor();
        await pressButton(t('done'));
      }
      await captureScreen('sepa-sent');
      await pressButton(t('done'));

      await openPaymentFile([INVOICE_BLOCK, SALARY_BLOCK]);
      await captureScreen('sepa-already-submitted');
    },
  },
  {
    name: 'documents',
    isFilled: true,
    async run(context) {
      const { page, t, captureScreen, pressButton, openTab } = context;
      await openTab(t('tabs.More'));
      await pressButton(t('files:export.title'));
      await page.getByRole('radio', { name: 'CAMT' }).click();
      await captureScreen('export');
      const exportedFile = await receiveSharedFile(context, t('files:export.submit'));
      await page.getByText(t('files:export.done')).waitFor();
      await page.waitForTimeout(TOAST_DURATION_MS);
      await pressButton(t('back'));

      await pressButton(t('files:history.title'));
      await chooseFile(context, t('files:chooseFile'), exportedFile);
      await captureScreen('import-known');
      for (const [screenName, optionName] of [
        ['import-new-account', t('files:history.newAccount')],
        ['import-manual-account', t('accounts:keptByHand')],
      ]) {
        await pressButton(new RegExp(`^${t('files:history.target')}:`));
        await page.getByRole('radio', { name: optionName }).last().click();
        await captureScreen(screenName);
      }
      await pressButton(t('close'));

      await pressButton(t('files:statements.title'));
      await pressButton(new RegExp(`^${FAKE_ACCOUNTS.current.productName}`));
      await captureScreen('statements-empty');
      await pressButton(t('files:statements.fetch'));
      await page.getByText(t('files:statements.unread'), { exact: true }).first().click();
      await page.frameLocator('iframe').locator('canvas').first().waitFor();
      await captureScreen('statement');
      await pressButton(t('back'));
      await captureScreen('statements-of-account');
      await pressButton(t('back'));
      await page.context().setOffline(true);
      await captureScreen('statements-offline');
    },
  },
];
