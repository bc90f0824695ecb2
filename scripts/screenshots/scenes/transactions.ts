import type { Scene, SceneContext } from '../scene';

async function swipeFirstRow({ page }: SceneContext): Promise<void> {
  const row = page.getByRole('button', { name: /supermarkt/i }).first();
  const { x = 0, y = 0, width = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 8 });
  await page.mouse.up();
}

export const scenes: Scene[] = [
  {
    name: 'list',
    isFilled: true,
    async run(context) {
      const { page, t, captureScreen, pressButton, fillField } = context;
      await pressButton(/^Girokonto/);
      await page
        .getByText(/Kartenzahlung/)
        .first()
        .waitFor();
      await captureScreen('list');
      await fillField(t('search'), 'zzz');
      await captureScreen('no-results');
      await fillField(t('search'), 'supermarkt');
      await pressButton(t('transactions:dates.title'));
      await captureScreen('dates');
      await pressButton(t('transactions:dates.last90Days'));
      await page.getByText(t('transactions:dates.lastYear')).waitFor({ state: 'hidden' });
      await swipeFirstRow(context);
      await captureScreen('search-and-swipe');
      await page
        .getByRole('button', { name: /supermarkt/i })
        .nth(1)
        .click();
      await captureScreen('detail');
      await page.getByText(t('transactions:detail.showAll')).scrollIntoViewIfNeeded();
      await captureScreen('detail-end');
      await pressButton(t('transactions:detail.split'));
      await fillField(t('transactions:split.amount', { number: 1 }), '6');
      await fillField(t('transactions:split.amount', { number: 2 }), '2');
      await pressButton(t('categories:choose'));
      await captureScreen('category-picker');
      await fillField(t('search'), 'Garten');
      await captureScreen('new-category');
      await pressButton(new RegExp(t('categories:create', { name: 'Garten' })));
      await captureScreen('split');
      await pressButton(t('close'));
      await pressButton(t('discard.confirm'));
      await pressButton(t('back'));
      await page
        .getByRole('button', { name: /supermarkt/i })
        .nth(2)
        .click({ delay: 900 });
      await page.getByRole('checkbox', { checked: false }).first().click();
      await page.getByText(t('transactions:selection.count', { count: 2 })).waitFor();
      await captureScreen('selection');
      await pressButton(t('close'));
      await pressButton(t('back'));
      await pressButton(t('create'));
      await pressButton(t('transactions:manual.addCash'));
      await fillField(t('transactions:fields.amount'), '12,50');
      await captureScreen('manual');
    },
  },
];
