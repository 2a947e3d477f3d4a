import {expect} from '@playwright/test';

import {STALLED_READS_PARAMETER, type StalledReads} from '@dev/browser/stalledReadsProtocol';

import {captureScreen} from './captureScreen';
import type {Phone} from './Phone';

export interface LoadStateCase extends StalledReads {
  /** The captures are named <name>-loading and <name>-load-error. */
  name: string;
  /** The app then starts on the call screen instead of Home. */
  isInCall?: boolean;
  /** Navigates from the first screen to the captured one. */
  openScreen?: (phone: Phone) => Promise<unknown>;
}

async function restartWithQuery({page}: Phone, query: Record<string, string>): Promise<void> {
  await page.goto(new URL(`/?${new URLSearchParams(query)}`, page.url()).href);
}

/**
 * For each case, restarts the app with its reads stalled and captures the skeleton, then fails the
 * reads and captures the error with Retry. Ends on Home with no read stalled.
 */
export async function captureLoadStates(phone: Phone, cases: LoadStateCase[]): Promise<void> {
  const {page} = phone;
  const skeleton = page.getByRole('progressbar', {name: 'Loading'}).first();
  const retryButton = page.getByRole('button', {name: 'Retry', exact: true}).first();
  const insightsTab = page.getByRole('tab', {name: 'Insights'});
  const minimizeButton = page.getByRole('button', {name: 'Minimize'});

  for (const {name, isInCall, openScreen, ...stalledReads} of cases) {
    await restartWithQuery(phone, {[STALLED_READS_PARAMETER]: JSON.stringify(stalledReads)});
    await expect(isInCall ? minimizeButton : insightsTab).toBeVisible();
    await openScreen?.(phone);
    await expect(skeleton, `${name} skeleton`).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await page.evaluate(() => window.failStalledReads());
    await expect(retryButton, `${name} Retry`).toBeVisible();
    await captureScreen(page, `${name}-load-error`);
  }
  await restartWithQuery(phone, {});
}
