import type { Locator, Page } from 'playwright-core';

/** A string must equal the whole accessible name. */
type AccessibleName = string | RegExp;

export interface UserActions {
  pressButton(name: AccessibleName): Promise<void>;
  openTab(name: AccessibleName): Promise<void>;
  fillField(label: AccessibleName, text: string): Promise<void>;
}

/** Sheets and pushed screens come later in the document than what they cover. */
function selectTopmost(locator: Locator): Locator {
  return locator.filter({ visible: true }).last();
}

export function createUserActions(page: Page): UserActions {
  return {
    pressButton: name => selectTopmost(page.getByRole('button', { name, exact: true })).click(),
    openTab: name => selectTopmost(page.getByRole('tab', { name, exact: true })).click(),
    fillField: (label, text) => selectTopmost(page.getByLabel(label, { exact: true })).fill(text),
  };
}
