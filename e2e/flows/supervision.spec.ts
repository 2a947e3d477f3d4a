import {AUDIBLE_DBFS, expect, INAUDIBLE_DBFS, test} from '../support';
import {addAdmin, openSettingsRow, pressButton, submitSheet} from '../support/adminSteps';
import {addSupervisor, openCallsSegment, startTranscribedCall} from '../support/supervisorSteps';

const SUPERVISOR_TONE_HZ = 2900;
const CUSTOMER_TONE_HZ = 1300;

test(
  'a live keyword warns the agent and the supervisor, and opens an alert',
  {tag: '@acceptance-6'},
  async ({workspace, openPhone, carrier}) => {
    const {agentPhone, agentLegId} = await startTranscribedCall({workspace, openPhone, carrier});
    const phone = await openPhone(await addAdmin(workspace));
    const {page} = phone;
    await openSettingsRow(phone, 'Keywords');
    await pressButton(page, 'New keyword');
    await page.getByLabel('Word or phrase').fill('guarantee');
    await page.getByLabel('Advice for the agent').fill('Offer the trial.');
    await submitSheet(page, 'Save');

    await carrier.speakLine(agentLegId, 'I guarantee it works.');

    await expect(agentPhone.page.getByRole('alert')).toHaveText(
      /You said “guarantee”.*Offer the trial/,
    );
    await expect(page.getByRole('alert').filter({hasText: 'Maya said “guarantee”'})).toBeVisible();
    await expect
      .poll(async () => (await phone.getDeviceState()).notifications)
      .toContainEqual(expect.objectContaining({title: 'Maya said “guarantee”'}));
    expect(await workspace.listDocuments('alerts')).toMatchObject([{state: 'open'}]);

    await pressButton(page, 'View');
    await expect(page.getByText('I guarantee it works.')).toBeVisible();
    await submitSheet(page, 'Close');
    await phone.openTab('Home');
    await pressButton(page, /^Keyword alerts/);
    await pressButton(page, 'Acknowledge');
    await expect(page.getByRole('heading', {name: 'No open alerts'})).toBeVisible();
    await expect
      .poll(() => workspace.listDocuments('alerts'))
      .toMatchObject([{state: 'acknowledged'}]);
  },
);

test(
  'whisper reaches only the agent, and barge also the customer and the recording',
  {tag: '@acceptance-7'},
  async ({workspace, openPhone, carrier}) => {
    const {agentPhone, customerLegId} = await startTranscribedCall({workspace, openPhone, carrier});
    const phone = await openPhone(await addSupervisor(workspace));
    const {page} = phone;
    await openCallsSegment(phone, 'Live');
    await phone.setMicrophoneTone(SUPERVISOR_TONE_HZ);
    await page.getByRole('button', {name: /^Maya Okafor/}).click();

    // The recording notice is broadband speech, so the measurement starts after it.
    await expect.poll(async () => (await carrier.getLeg(customerLegId)).promptText).toBeNull();
    const [recordingId] = (await carrier.getLeg(customerLegId)).recordingIds;
    const startMs = Date.now() - (await workspace.getDocument('calls', customerLegId))!.answeredAt!;

    function classifyLevel(levelDbfs: number) {
      if (levelDbfs > AUDIBLE_DBFS) {
        return 'present';
      }
      return levelDbfs < INAUDIBLE_DBFS ? 'absent' : levelDbfs;
    }

    async function measureSupervisorTone() {
      return {
        agent: classifyLevel(await agentPhone.measureTone(SUPERVISOR_TONE_HZ)),
        customer: classifyLevel(
          await carrier.measureReceivedLevel(customerLegId, SUPERVISOR_TONE_HZ),
        ),
        recording: classifyLevel(
          await carrier.measureRecordingLevel(recordingId!, SUPERVISOR_TONE_HZ, {startMs}),
        ),
      };
    }

    await carrier.playTone(customerLegId, CUSTOMER_TONE_HZ);
    await page.getByRole('radio', {name: 'Listen'}).click();
    await expect(page.getByRole('radio', {name: /Listen.*On ·/})).toBeChecked();
    await expect.poll(() => phone.measureTone(CUSTOMER_TONE_HZ)).toBeGreaterThan(AUDIBLE_DBFS);
    expect(await measureSupervisorTone()).toEqual({
      agent: 'absent',
      customer: 'absent',
      recording: 'absent',
    });

    await page.getByRole('radio', {name: 'Whisper'}).click();
    await expect(agentPhone.page.getByText('Sofia is coaching you')).toBeVisible();
    await expect.poll(measureSupervisorTone).toMatchObject({agent: 'present'});
    expect(await measureSupervisorTone()).toMatchObject({customer: 'absent', recording: 'absent'});

    await page.getByRole('radio', {name: 'Barge'}).click();
    await pressButton(page, 'Barge');
    await expect
      .poll(measureSupervisorTone)
      .toEqual({agent: 'present', customer: 'present', recording: 'present'});

    await submitSheet(page, 'Leave call');
    const call = await workspace.getDocument('calls', customerLegId);
    expect(call?.monitorLog.map(({mode}) => mode)).toEqual(['listen', 'whisper', 'barge']);
    expect(call?.appLegs).toMatchObject([{state: 'connected'}, {state: 'ended'}]);
  },
);
