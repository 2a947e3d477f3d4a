import {randomUUID} from 'node:crypto';

import {AUDIBLE_DBFS, expect, test} from '../support';
import {signUp} from '../support/accountSteps';
import {pressButton} from '../support/adminSteps';
import {answerCall, chooseStatus} from '../support/agentSteps';
import {waitForMail} from '../support/mail';

test(
  'a new admin signs up and invites an agent, who answers the first call',
  {tag: '@acceptance-onboarding'},
  async ({workspace, openPhone, carrier}) => {
    test.slow();
    const domain = `acme-${randomUUID().slice(0, 6)}.example`;
    const agentEmail = `riley@${domain}`;
    const adminPhone = await openPhone(null, {timezoneId: 'Europe/London'});
    const {page} = adminPhone;

    await test.step('sign up and create a workspace', async () => {
      await signUp(adminPhone, {name: 'Dana Reyes', email: `dana@${domain}`});
      await pressButton(page, 'Create a workspace');
      await page.getByLabel('Business name').fill('Acme Bikes');
      await pressButton(page, 'Create workspace');
      await expect(page.getByText('Acme Bikes · London time')).toBeVisible();
    });

    const businessPhone = await test.step('buy a number', async () => {
      await pressButton(page, 'Start');
      await page.getByLabel('Area code').fill('131');
      const offer = page.getByText(/^\+44 131 /).first();
      const displayedNumber = await offer.innerText();
      await offer.click();
      await pressButton(page, /^Buy for /);
      await expect(page.getByRole('button', {name: 'Release number'})).toBeVisible();
      await pressButton(page, 'Back');
      await expect(page.getByText('2 of 5 steps done')).toBeVisible();
      return displayedNumber.replaceAll(' ', '');
    });

    await test.step('create a queue', async () => {
      await pressButton(page, 'Start');
      await page.getByLabel('Name', {exact: true}).fill('Support');
      await pressButton(page, 'Create queue');
    });

    await test.step('invite an agent', async () => {
      await pressButton(page, /Finish setting up/);
      await pressButton(page, 'Start');
      await page.getByLabel('Their email').fill(agentEmail);
      await pressButton(page, 'Send invitation');
      expect((await waitForMail(agentEmail)).subject).toBe(
        'Dana Reyes invited you to Acme Bikes on Dialtide',
      );
      await expect(page.getByText('4 of 5 steps done')).toBeVisible();
    });

    await test.step('join and answer a call', async () => {
      const agentPhone = await openPhone(null);
      await signUp(agentPhone, {name: 'Riley Chen', email: agentEmail});
      await pressButton(agentPhone.page, 'Join Acme Bikes');
      await chooseStatus(agentPhone, 'Available');

      const legId = await carrier.placeCall({
        from: await workspace.reserveCustomerNumber(),
        to: businessPhone,
      });
      await answerCall(agentPhone);
      await carrier.playTone(legId, 1300);

      await expect.poll(() => agentPhone.measureTone(1300)).toBeGreaterThan(AUDIBLE_DBFS);
      await carrier.hangUp(legId);
    });
  },
);
