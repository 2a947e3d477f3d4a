import {expect, test, type BrowserContext, type Page} from '@playwright/test';

import {connectBrowserPeer, measureBrowserLevel} from '@dev/carrier/testing/browserPeer';
import {startTestServer} from '@dev/carrier/testing/startTestServer';
import {buildCommand, joinConference, startAnsweredCall} from '@dev/carrier/testing/testCalls';
import {startHttpCarrier, type HttpTestCarrier} from '@dev/carrier/testing/testCarriers';
import {systemClock} from '@functions/server/Clock';

const CUSTOMER_HZ = 1300;
const AGENT_HZ = 1750;
const SUPERVISOR_HZ = 2450;
const PRESENT_DBFS = -20;
const ABSENT_DBFS = -45;

let carrier: HttpTestCarrier;
let pageServer: Awaited<ReturnType<typeof startTestServer>>;
let customerLegId: string;
let agentPage: Page;

async function openBlankPage(context: BrowserContext): Promise<Page> {
  const page = await context.newPage();
  await page.goto(pageServer.url);
  return page;
}

async function connectLeg(page: Page, legId: string, frequencyHz: number): Promise<void> {
  const session = await carrier.telephony.createVoiceSession(buildCommand({legId}));
  await connectBrowserPeer(page, {...session, frequencyHz});
}

function measureCustomerLevel(frequencyHz: number): Promise<number> {
  return carrier.control.measureReceivedLevel(customerLegId, frequencyHz);
}

async function measureRecordingLevel(frequencyHz: number): Promise<number> {
  const {recordingIds} = await carrier.control.getLeg(customerLegId);
  return carrier.control.measureRecordingLevel(recordingIds[0]!, frequencyHz);
}

test.beforeEach(async ({context}) => {
  carrier = await startHttpCarrier(systemClock);
  pageServer = await startTestServer((_, response) => response.end('<!doctype html>'));
  customerLegId = await startAnsweredCall(carrier);
  await carrier.telephony.setRecording(buildCommand({legId: customerLegId, state: 'recording'}));
  await carrier.control.playTone(customerLegId, CUSTOMER_HZ);
  agentPage = await openBlankPage(context);
  await connectLeg(agentPage, 'agent', AGENT_HZ);
  await joinConference(carrier, customerLegId);
  await joinConference(carrier, 'agent');
});

test.afterEach(() => Promise.all([carrier.stop(), pageServer.stop()]));

test('the carrier carries audio in both directions', async () => {
  await expect
    .poll(() => measureBrowserLevel(agentPage, CUSTOMER_HZ))
    .toBeGreaterThan(PRESENT_DBFS);
  await expect.poll(() => measureCustomerLevel(AGENT_HZ)).toBeGreaterThan(PRESENT_DBFS);
});

test('a whisper reaches the agent, but neither the customer nor the recording', async ({
  context,
}) => {
  await connectLeg(await openBlankPage(context), 'supervisor', SUPERVISOR_HZ);

  await joinConference(carrier, 'supervisor', 'whisper');

  await expect
    .poll(() => measureBrowserLevel(agentPage, SUPERVISOR_HZ))
    .toBeGreaterThan(PRESENT_DBFS);
  expect(await measureCustomerLevel(SUPERVISOR_HZ)).toBeLessThan(ABSENT_DBFS);
  expect(await measureRecordingLevel(SUPERVISOR_HZ)).toBeLessThan(ABSENT_DBFS);
});

test('a barge reaches the agent, the customer and the recording', async ({context}) => {
  await connectLeg(await openBlankPage(context), 'supervisor', SUPERVISOR_HZ);

  await joinConference(carrier, 'supervisor', 'participant');

  await expect
    .poll(() => measureBrowserLevel(agentPage, SUPERVISOR_HZ))
    .toBeGreaterThan(PRESENT_DBFS);
  await expect.poll(() => measureCustomerLevel(SUPERVISOR_HZ)).toBeGreaterThan(PRESENT_DBFS);
  await expect.poll(() => measureRecordingLevel(SUPERVISOR_HZ)).toBeGreaterThan(PRESENT_DBFS);
});

test('a page reload loses the media and a new voice session restores it', async () => {
  await expect.poll(carrier.takeEvents).toMatchObject([{type: 'leg.answered'}]);

  await agentPage.reload();
  await expect.poll(carrier.takeEvents, {timeout: 10_000}).toMatchObject([{type: 'leg.mediaLost'}]);
  await connectLeg(agentPage, 'agent', AGENT_HZ);

  await expect.poll(carrier.takeEvents).toMatchObject([{type: 'leg.mediaRestored'}]);
  await expect.poll(() => measureCustomerLevel(AGENT_HZ)).toBeGreaterThan(PRESENT_DBFS);
});

test("a browser hears what the customer's leg hears", async ({context}) => {
  const page = await openBlankPage(context);
  const url = carrier.control.getLegAudioUrl(customerLegId);

  await connectBrowserPeer(page, {url, frequencyHz: null});

  await expect.poll(() => measureBrowserLevel(page, AGENT_HZ)).toBeGreaterThan(PRESENT_DBFS);
});
