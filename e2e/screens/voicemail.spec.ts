import {range} from 'es-toolkit';

import {buildVoicemail} from '@dev/builders/calls';
import {writeDocuments} from '@dev/seed/writeDocuments';
import {HOUR_MS, type Voicemail} from '@domain';

import {captureScreen, expect, test} from '../support';

const VARIANTS: Partial<Voicemail>[] = [
  {
    transcriptText:
      'Hi, it’s Lena from Weber Logistik. Our January invoice lists 45 seats, but we only have 40. Could you call me back before five?',
  },
  {contactName: 'Maximiliana Featherstonehaugh-Wolkenberg', queueName: null, isAfterHours: true},
  {contactId: null, contactName: null, contactPhone: null, transcriptText: null},
];

test('voicemail', async ({workspace, openPhone}) => {
  test.slow();
  const phone = await openPhone(await workspace.addMember({role: 'supervisor'}));
  const {page} = phone;
  await phone.openTab('Calls');
  await page.getByRole('button', {name: 'Voicemail', exact: true}).click();
  await expect(page.getByText('No new voicemail')).toBeVisible();
  await captureScreen(page, 'voicemail/empty');

  const waveform = range(60).map(index => Math.abs(Math.sin(index * index)));
  const recording = {id: 'missing', startedAt: Date.now(), durationMs: 24_000, waveform};
  await writeDocuments(
    workspace,
    'voicemails',
    VARIANTS.map((fields, index) =>
      buildVoicemail({
        id: `call-${index}`,
        receivedAt: Date.now() - index * 12 * HOUR_MS,
        recording,
        ...fields,
      }),
    ),
  );
  await expect(page.getByText('Withheld number')).toBeVisible();
  await captureScreen(page, 'voicemail/list');

  await page.getByRole('button', {name: /Weber Logistik/}).click();
  await captureScreen(page, 'voicemail/player');
  await page.getByRole('button', {name: 'Close', exact: true}).click();

  await page.getByRole('button', {name: /Withheld number/}).click();
  await page.getByRole('button', {name: 'Play', exact: true}).click();
  await expect(page.getByText('This recording isn’t available.')).toBeVisible();
  await captureScreen(page, 'voicemail/playback-error');
});
