import type {Browser, BrowserContextOptions} from '@playwright/test';

import {PREVIEW_SETTINGS_KEY, type PreviewSettings} from '@dev/browser/services/previewProtocol';
import type {DevConfig} from '@dev/devConfig';
import {TEST_PASSWORD} from '@dev/seed/testLogins';
import type {Login} from '@dev/stack/CommandClient';

import {installToneMicrophone} from './audio';
import {collectPageProblems} from './pageProblems';
import {Phone} from './Phone';

export interface PhoneOptions extends Pick<BrowserContextOptions, 'timezoneId' | 'viewport'> {
  /** Each permission is granted by default. */
  permissions?: Partial<PreviewSettings['permissions']>;
}

export interface PhoneEnvironment {
  browser: Browser;
  config: DevConfig;
  pageProblems: string[];
}

/** Opens the preview in a new browser context, signed in as login, or signed out for null. */
export async function launchPhone(
  {browser, config, pageProblems}: PhoneEnvironment,
  login: Login | null,
  {permissions, ...contextOptions}: PhoneOptions = {},
): Promise<Phone> {
  // WebAuthn refuses an IP address as its relying party.
  const origin = `http://localhost:${config.ports.preview}`;
  const settingsItem = {name: PREVIEW_SETTINGS_KEY, value: JSON.stringify({permissions})};
  const context = await browser.newContext({
    ...contextOptions,
    storageState: {cookies: [], origins: [{origin, localStorage: [settingsItem]}]},
  });
  collectPageProblems(context, pageProblems);
  await context.addInitScript(installToneMicrophone);

  const page = await context.newPage();
  const query = new URLSearchParams(
    login ? {email: login.email, password: login.password ?? TEST_PASSWORD} : {},
  );
  await page.goto(`${origin}/?${query}`);
  // The entry renders only after it has signed in.
  await page.locator('#root:not(:empty)').waitFor();
  return new Phone(page);
}
