import { MEMBER_LIST_PATH } from '../devEnvironment';
import type { AppPage } from './appPage';

/** Opens the row `name` of the More tab. */
export async function openFromMore(app: AppPage, name: string): Promise<void> {
  await app.openTab(app.t('tabs.More'));
  await app.pressButton(name);
}

/** Starts on the Store screen. */
export async function buyAddOn(
  app: AppPage,
  productId: 'directDebit' | 'onlineService',
): Promise<void> {
  await app.pressButton(productId === 'directDebit' ? /29,99/ : /11,99/);
  await app.pressButton('Pay now');
  await app.page.getByText(app.t(`store:${productId}.unlocked`)).waitFor();
}

/** Starts on the consent screen. Returns a function that approves on the fake bank's page. */
export async function openApprovalPage(
  app: AppPage,
  bankName: string,
): Promise<() => Promise<void>> {
  const [bankPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.pressButton(app.t('onlineService:consent.start', { bankName })),
  ]);
  return async () => {
    await Promise.all([
      bankPage.waitForEvent('close'),
      bankPage.getByText('Approve').dispatchEvent('click'),
    ]);
  };
}

/** Starts on the member import. By default it picks the fake bank's 300 members. */
export async function pickMemberList(app: AppPage, text?: string): Promise<void> {
  const content = text ?? (await (await fetch(new URL(MEMBER_LIST_PATH, app.page.url()))).text());
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(new RegExp(`${app.t('files:chooseFile')}|${app.t('files:chooseAnotherFile')}`)),
  ]);
  await fileChooser.setFiles({
    name: 'Mitglieder.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
