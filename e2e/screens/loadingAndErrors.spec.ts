import type {Locator} from '@playwright/test';

import {captureScreen, expect, test, type Phone} from '../support';
import {addAdmin, openSettingsRow, pressButton} from '../support/adminSteps';
import {openContacts} from '../support/contacts';
import {openCallsSegment} from '../support/supervisorSteps';

test.slow();

/** The checklist listens to the same queries as Team. The restart drops their cached results. */
async function dismissSetupChecklist(phone: Phone): Promise<void> {
  const skipButton = phone.page.getByRole('button', {name: 'Skip for now'});
  await skipButton.click();
  await expect(skipButton).toBeHidden();
  await phone.restart();
}

/** Numbers offers "Buy a number" only once it has loaded, so it opens before any interception. */
async function openNumbers(phone: Phone): Promise<void> {
  await openSettingsRow(phone, 'Numbers');
  await expect(phone.page.getByText('Buy your first number')).toBeVisible();
}

/** Starts on Numbers, opens each screen and captures it once stateLocator is visible. */
async function captureScreens(phone: Phone, directory: string, stateLocator: Locator) {
  const {page} = phone;

  async function captureState(name: string): Promise<void> {
    await expect(stateLocator.first()).toBeVisible();
    await captureScreen(page, `${directory}/${name}`);
  }

  await pressButton(page, 'Buy a number');
  await captureState('buy-number');
  await pressButton(page, 'Back');
  await expect(page.getByLabel('Area code')).toBeHidden();
  await pressButton(page, 'Back');

  await openSettingsRow(phone, 'Plan');
  await captureState('plan');
  await pressButton(page, 'Back');

  await phone.openTab('Insights');
  await captureState('insights');
  await openCallsSegment(phone, 'History');
  // HistoryMirror has already loaded the unfiltered query.
  await page.getByRole('checkbox', {name: 'Flagged'}).click();
  await captureState('history');
  await openContacts(phone);
  await captureState('contacts');
  await pressButton(page, 'Back');

  await openSettingsRow(phone, 'Team');
  await captureState('team');
}

test('loading skeletons', async ({config, workspace, openPhone}) => {
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await dismissSetupChecklist(phone);
  await openNumbers(phone);

  // A POST sends a command or adds a listener, and stays pending. GET requests keep the Firestore
  // channel open, so the app does not report a lost connection.
  await page.route(
    ({port}) => [config.ports.firestore, config.ports.functions].includes(Number(port)),
    async route => {
      if (route.request().method() !== 'POST') {
        await route.continue();
      }
    },
  );

  await captureScreens(phone, 'loading', page.getByRole('progressbar', {name: 'Loading'}));
});

test('errors with Retry', async ({config, workspace, openPhone}) => {
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await dismissSetupChecklist(phone);
  await openNumbers(phone);

  // An error status closes the Firestore channel at once, whereas an aborted request is retried.
  await page.route(
    ({port}) => Number(port) === config.ports.firestore,
    route => route.fulfill({status: 503}),
  );
  await page.route(
    ({port}) => Number(port) === config.ports.functions,
    route => route.abort(),
  );

  // History falls back to its saved calls, so it has no Retry.
  const retryButton = page.getByRole('button', {name: 'Retry', exact: true});
  const clearFiltersButton = page.getByRole('button', {name: 'Clear filters'});
  await captureScreens(phone, 'errors', retryButton.or(clearFiltersButton));
});
