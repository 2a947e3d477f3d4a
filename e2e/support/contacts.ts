import type {Page} from '@playwright/test';

import type {Phone} from './Phone';

const LONG_PRESS_MS = 900;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export async function openContacts(phone: Phone): Promise<Page> {
  await phone.openTab('Calls');
  await getButton(phone.page, 'Contacts').click();
  return phone.page;
}

export async function openDialpad(phone: Phone): Promise<Page> {
  await phone.openTab('Calls');
  await getButton(phone.page, 'Dialpad').click();
  return phone.page;
}

export async function pressDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await (digit === '+'
      ? getButton(page, '0').click({delay: LONG_PRESS_MS})
      : getButton(page, digit).click());
  }
}

export async function pickCsvFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose a file|Change)$/).click();
  await (
    await fileChooser
  ).setFiles({name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(content)});
}
