import {ManualClock} from '../../testing/ManualClock';
import {measurePeak} from '../audio/analysis';
import {decodeWav} from '../audio/wav';
import {buildCommand} from '../testing/testCalls';
import {startHttpCarrier, type HttpTestCarrier} from '../testing/testCarriers';

let clock: ManualClock;
let carrier: HttpTestCarrier;
let download: {url: string; expiresAt: number};

beforeEach(async () => {
  clock = new ManualClock(0);
  carrier = await startHttpCarrier(clock);
  await carrier.control.createRecordings([
    {
      recordingId: 'seeded',
      lines: [{speaker: 'agent', text: 'Hello', startMs: 1000}],
      minDurationMs: 3000,
    },
  ]);
  download = await carrier.telephony.getRecordingUrl({recordingId: 'seeded'});
});

afterEach(() => carrier.stop());

it('renders each line of a script at its startMs', async () => {
  const response = await fetch(download.url);

  const samples = decodeWav(new Uint8Array(await response.arrayBuffer()));
  expect(samples).toHaveLength(24_000);
  expect(measurePeak(samples.subarray(0, 8000))).toBe(0);
  expect(measurePeak(samples.subarray(8000, 12_000))).toBeGreaterThan(0.3);
});

it('serves a byte range', async () => {
  const response = await fetch(download.url, {headers: {range: 'bytes=8-11'}});

  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe('bytes 8-11/48044');
  expect(await response.text()).toBe('WAVE');
});

it('rejects a range beyond the file', async () => {
  const response = await fetch(download.url, {headers: {range: 'bytes=50000-'}});

  expect(response.status).toBe(416);
});

it('allows downloads from any origin', async () => {
  const response = await fetch(download.url, {method: 'HEAD'});

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

it('rejects an expired URL', async () => {
  clock.advanceTo(download.expiresAt);

  expect((await fetch(download.url)).status).toBe(404);
});

it('rejects the URL of a deleted recording', async () => {
  await carrier.telephony.deleteRecording(buildCommand({recordingId: 'seeded'}));

  expect((await fetch(download.url)).status).toBe(404);
});

it('issues no URL for an unknown recording', async () => {
  const result = carrier.telephony.getRecordingUrl({recordingId: 'unknown'});

  await expect(result).rejects.toMatchObject({code: 'notFound'});
});
