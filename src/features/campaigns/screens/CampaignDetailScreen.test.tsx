import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';

import {buildCampaign} from '@dev/builders/campaigns';
import {buildMessage} from '@dev/builders/messages';
import {buildPhoneNumber} from '@dev/builders/workspace';
import {advanceTime, renderScreen} from '@dev/testing/app';
import type {Campaign, Message, Role} from '@domain';

import {CampaignDetailScreen} from './CampaignDetailScreen';

const counts = {targeted: 3842, queued: 3840, sent: 1, delivered: 1, failed: 1};
const campaign = buildCampaign({state: 'sending', isAudienceComplete: true, counts});

function renderDetail(role: Role, messages: Message[] = [], state: Campaign['state'] = 'sending') {
  return renderScreen(CampaignDetailScreen, {
    params: {campaignId: campaign.id},
    member: {role},
    documents: {campaigns: [{...campaign, state}], numbers: [buildPhoneNumber()], messages},
  });
}

it('estimates the time left from the sender’s rate', async () => {
  await renderDetail('admin');

  expect(screen.getByText('About 8 min left')).toBeOnTheScreen();
});

it('lets an admin pause', async () => {
  const {backend, user} = await renderDetail('admin');

  await user.press(screen.getByRole('button', {name: 'Pause'}));

  expect(backend.getCommandInputs('pauseCampaign')).toEqual([{campaignId: campaign.id}]);
});

it('resumes a paused campaign', async () => {
  const {backend, user} = await renderDetail('admin', [], 'paused');

  await user.press(screen.getByRole('button', {name: 'Resume'}));

  expect(backend.getCommandInputs('resumeCampaign')).toEqual([{campaignId: campaign.id}]);
});

it.each([
  ['Cancel campaign', [{campaignId: campaign.id}]],
  ['Keep it', []],
])('after "%s" in the confirmation, cancelCampaign has the inputs %j', async (name, expected) => {
  const {backend, user} = await renderDetail('admin', [], 'scheduled');
  await user.press(screen.getByRole('button', {name: 'Cancel send'}));

  await user.press(screen.getByRole('button', {name}));

  expect(backend.getCommandInputs('cancelCampaign')).toEqual(expected);
});

it('offers a supervisor no admin action', async () => {
  await renderDetail('supervisor');

  expect(screen.queryByRole('button', {name: /Pause|Duplicate/})).toBeNull();
});

it('lists the recipients behind a count, with their reason', async () => {
  const {user} = await renderDetail('supervisor', [
    buildMessage({origin: 'campaign', state: 'failed', reason: 'unreachable'}),
    buildMessage({origin: 'campaign', id: 'delivered', contactName: 'Ana Ruiz'}),
  ]);

  await user.press(screen.getByRole('button', {name: /Failed/}));
  await advanceTime(0);

  expect(screen.getByText(/Phone unreachable/)).toBeOnTheScreen();
  expect(screen.queryByText('Ana Ruiz')).toBeNull();
});

it('exports every page of recipients, with names kept as text', async () => {
  const messages = range(1001).map(index =>
    buildMessage({
      origin: 'campaign',
      id: `${index}`,
      phone: `+1212555${1000 + index}`,
      contactName: '=1+1',
      body: 'Hi',
    }),
  );
  const {user, services} = await renderDetail('supervisor', messages);

  await user.press(screen.getByRole('button', {name: 'Export results'}));
  await advanceTime(0);

  const [file] = services.files.sharedFiles;
  const lines = file!.content.split('\r\n');
  expect(file!.name).toBe('january-renewal-results.csv');
  expect(lines).toHaveLength(1002);
  expect(lines[1]).toBe(`"'=1+1","'+12125551000",Delivered,,2027-01-12 15:00,No,No,Hi`);
});
