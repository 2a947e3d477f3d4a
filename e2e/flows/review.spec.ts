import {range} from 'es-toolkit';

import {storeKeywordRules} from '@dev/builders/storeKeywordRules';
import {buildKeywordRule, buildRecordedCall} from '@dev/builders/supervision';
import {writeDocuments} from '@dev/seed/writeDocuments';
import {DAY_MS, HOUR_MS} from '@domain';

import {expect, test} from '../support';
import {chooseRadio, pressButton} from '../support/adminSteps';
import {addSupportQueue, endCall} from '../support/agentSteps';
import {addSupervisor, openCallsSegment, startTranscribedCall} from '../support/supervisorSteps';

const TRANSPARENT_COLOR = 'rgba(0, 0, 0, 0)';

test(
  'a finished call plays its recording, highlights keywords and takes a comment',
  {tag: '@acceptance-10'},
  async ({workspace, openPhone, carrier}) => {
    await storeKeywordRules(workspace, [buildKeywordRule({liveAlert: false})]);
    const {agentPhone, agentLegId} = await startTranscribedCall({workspace, openPhone, carrier});
    await carrier.speakLine(agentLegId, 'Hello, I guarantee it works. Goodbye.');
    const phone = await openPhone(await addSupervisor(workspace));
    const {page} = phone;
    await openCallsSegment(phone, 'History');
    await expect(page.getByText('No calls yet')).toBeVisible();

    await endCall(agentPhone);
    await page.getByRole('button', {name: /Lena Weber/}).click();

    await expect(page.getByRole('progressbar', {name: 'Quality score'})).toHaveText('68');
    await expect(page.getByText('guarantee', {exact: true})).not.toHaveCSS(
      'background-color',
      TRANSPARENT_COLOR,
    );
    await pressButton(page, 'Playback speed 1×');
    await pressButton(page, 'Play');
    const audio = page.locator('audio.recording-audio');
    await expect.poll(() => audio.evaluate(({played}: HTMLAudioElement) => played.length)).toBe(1);
    await expect(audio).toHaveJSProperty('playbackRate', 1.5);

    await page.getByRole('textbox', {name: /comment/i}).fill('Offer the trial instead.');
    await pressButton(page, 'Send');
    await expect(page.getByText('Comment added')).toBeVisible();
    await pressButton(page, 'Flag for review');
    await expect(page.getByRole('button', {name: 'Remove flag'})).toBeVisible();

    await pressButton(page, 'Back');
    await phone.openTab('Home');
    await page.getByRole('button', {name: /^Maya Okafor/}).click();
    await expect(page.getByText('Said a keyword in 1 call')).toBeVisible();
  },
);

test(
  'history opens from the cache after a cold start in airplane mode, with calling disabled',
  {tag: '@acceptance-12'},
  async ({workspace, openPhone}) => {
    const {agent} = await addSupportQueue(workspace);
    const ownFields = {participantIds: [agent.id]};
    await writeDocuments(workspace, 'calls', [
      buildRecordedCall({id: 'recorded', ...ownFields}),
      buildRecordedCall({
        id: 'unrecorded',
        ...ownFields,
        contactName: 'Ana Ruiz',
        hasRecording: false,
      }),
    ]);
    const phone = await openPhone(agent);
    const {page} = phone;
    await openCallsSegment(phone, 'History');
    await expect(page.getByRole('button', {name: /Ana Ruiz/})).toBeVisible();

    await phone.setAirplaneMode(true);
    await expect(page.getByText('Showing calls saved')).toBeVisible();
    await phone.restart();
    await openCallsSegment(phone, 'History');

    await expect(page.getByRole('button', {name: /Ana Ruiz/})).toBeVisible();
    await expect(page.getByRole('button', {name: 'Dialpad'})).toBeDisabled();
    await page.getByRole('checkbox', {name: 'Has recording'}).click();
    await expect(page.getByRole('button', {name: /Ana Ruiz/})).toBeHidden();
    await page.getByRole('button', {name: /Lena Weber/}).click();
    await expect(page.getByText('Can’t play while offline')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Call back'})).toBeDisabled();
    await expect(page.getByText('You can’t call while offline')).toBeVisible();
  },
);

test('history pages through older calls and combines every filter', async ({
  workspace,
  openPhone,
}) => {
  const maya = await workspace.addUser();
  const startedAt = Date.now() - HOUR_MS;
  const match = buildRecordedCall({
    id: 'match',
    startedAt,
    flagged: true,
    agentId: maya.id,
    participantIds: [maya.id],
  });
  const differences = [
    {direction: 'outbound' as const},
    {participantIds: ['tom']},
    {disposition: 'sale'},
    {flagged: false},
    {hasRecording: false},
    ...range(10, 60).map(dayCount => ({startedAt: startedAt - dayCount * DAY_MS})),
  ];
  await writeDocuments(workspace, 'calls', [
    match,
    ...differences.map((fields, index) => ({
      ...match,
      id: `other-${index}`,
      contactName: `Other ${index}`,
      ...fields,
    })),
  ]);
  const phone = await openPhone(await addSupervisor(workspace));
  const {page} = phone;
  await openCallsSegment(phone, 'History');

  await page.getByText('Lena Weber').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Other 54')).toBeVisible({timeout: 500});
  }).toPass();

  const choices = {
    Direction: 'Inbound',
    Agent: maya.name,
    Date: 'Last 7 days',
    Outcome: 'Resolved',
  };
  for (const [label, option] of Object.entries(choices)) {
    await pressButton(page, new RegExp(`^${label},`));
    await chooseRadio(page, option);
    await expect(page.getByRole('radio', {name: option})).toBeHidden();
  }
  await page.getByRole('checkbox', {name: 'Flagged'}).click();
  await page.getByRole('checkbox', {name: 'Has recording'}).click();

  await expect(page.getByRole('button', {name: /Lena Weber|Other/})).toHaveText([/Lena Weber/]);
});
