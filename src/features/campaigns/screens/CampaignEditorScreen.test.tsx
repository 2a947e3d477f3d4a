import {fireEvent, screen, within} from '@testing-library/react-native';

import {buildCampaign, buildCampaignDraft} from '@dev/builders/campaigns';
import {buildPhoneNumber} from '@dev/builders/workspace';
import {advanceTime, renderScreen} from '@dev/testing/app';
import {NO_EXCLUSIONS, SECOND_MS, type CampaignDocument} from '@domain';

import {CampaignEditorScreen} from './CampaignEditorScreen';

const UNREACHABLE_PHONE = '+12125550199';

function renderEditor(campaign?: CampaignDocument, isCopy = false) {
  return renderScreen(CampaignEditorScreen, {
    params: {campaignId: campaign?.id, isCopy},
    member: {role: 'admin'},
    documents: {numbers: [buildPhoneNumber()], campaigns: campaign ? [campaign] : []},
    commands: {
      previewCampaign: () => ({
        recipientCount: 412,
        exclusions: NO_EXCLUSIONS,
        sample: [{firstName: 'Ana', lastName: 'Ruiz', company: null, phone: '+12125550101'}],
        delivery: null,
      }),
      sendMessage: ({phone}) =>
        phone === UNREACHABLE_PHONE
          ? {state: 'failed', reason: 'unreachable'}
          : {state: 'sent', reason: null},
    },
  });
}

async function enterMessage(body: string, waitMs = SECOND_MS) {
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  await advanceTime(waitMs);
}

describe('autosave', () => {
  it('stores nothing until the first edit', async () => {
    const {backend} = await renderEditor();
    await advanceTime(SECOND_MS);
    expect(backend.listDocuments('campaigns')).toEqual([]);

    await enterMessage('Hello');

    expect(backend.listDocuments('campaigns')).toMatchObject([
      {state: 'draft', ownerId: 'maya', body: 'Hello'},
    ]);
  });

  it('stores the last edit when the editor closes at once', async () => {
    const {backend, user, isScreenClosed} = await renderEditor(buildCampaignDraft());
    await enterMessage('Hello', 0);

    await user.press(screen.getByRole('button', {name: 'Close'}));
    await advanceTime(0);

    expect(backend.getDocument('campaigns', 'renewal')?.body).toBe('Hello');
    expect(isScreenClosed()).toBe(true);
  });

  it('reports an edit made offline and stores it on reconnecting', async () => {
    const {backend, setOnline} = await renderEditor(buildCampaignDraft());
    await setOnline(false);
    await enterMessage('Hello');
    expect(screen.getByText('Draft not saved')).toBeOnTheScreen();

    await setOnline(true);
    await advanceTime(SECOND_MS);

    expect(backend.getDocument('campaigns', 'renewal')?.body).toBe('Hello');
  });

  it('reports no failure once the unsaved edit is undone', async () => {
    const {setOnline} = await renderEditor(buildCampaignDraft({body: 'Hi'}));
    await setOnline(false);
    await enterMessage('Hello');

    await enterMessage('Hi');

    expect(screen.queryByText('Draft not saved')).toBeNull();
  });

  it('leaves a scheduled campaign unchanged until Save changes', async () => {
    const campaign = buildCampaign();
    const {backend, user} = await renderEditor(campaign);
    await enterMessage('Hello');
    expect(backend.getDocument('campaigns', 'renewal')).toEqual(campaign);

    await user.press(screen.getByRole('button', {name: 'Save changes'}));

    expect(backend.getCommandInputs('scheduleCampaign')).toMatchObject([
      {campaignId: 'renewal', content: {body: 'Hello'}},
    ]);
  });

  it('stores a duplicate as a new draft without a time', async () => {
    const {backend} = await renderEditor(buildCampaign({state: 'done'}), true);

    await advanceTime(SECOND_MS);

    expect(backend.getDocument('campaigns', 'generated-1')).toMatchObject({
      state: 'draft',
      name: 'January renewal (copy)',
      localTime: '',
    });
  });
});

it('previews an inserted merge tag for a real recipient', async () => {
  const {user} = await renderEditor();
  await enterMessage('Hello');

  await user.press(screen.getByRole('button', {name: 'First name'}));

  expect(screen.getByText('Hello Ana')).toBeOnTheScreen();
});

it('inserts a merge tag at a cursor that was reported before the typed text', async () => {
  const {user} = await renderEditor(buildCampaignDraft({body: 'H, welcome'}));
  const selection = {start: 2, end: 2};
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {nativeEvent: {selection}});
  await enterMessage('Hi, welcome');

  await user.press(screen.getByRole('button', {name: 'First name'}));

  expect(screen.getByText('Hi Ana, welcome')).toBeOnTheScreen();
});

it.each([
  ['{first_name}', '#2563EB'],
  ['{nickname}', '#B91C1C'],
])('gives %s the color %s in the input', async (tag, color) => {
  await renderEditor();

  await enterMessage(`Hi ${tag}!`);

  expect(within(screen.getByLabelText('Message')).getByText(tag)).toHaveStyle({color});
});

it('stores the chosen last-contacted criterion', async () => {
  const {backend, user} = await renderEditor(buildCampaignDraft());
  await user.press(screen.getByRole('button', {name: 'Edit audience'}));
  await user.press(await screen.findByRole('button', {name: /^Last contacted/}));

  await user.press(await screen.findByRole('radio', {name: 'Not contacted for 30 days'}));
  await advanceTime(SECOND_MS);

  expect(backend.getDocument('campaigns', 'renewal')?.audienceFilter.lastContacted).toEqual({
    comparison: 'notWithin',
    dayCount: 30,
  });
});

it('shows every error beside its field and schedules nothing', async () => {
  const draft = buildCampaignDraft({
    name: '',
    body: 'Hi {nickname}',
    localTime: '2027-01-12T15:02',
  });
  const {backend, user} = await renderEditor(draft);

  await user.press(screen.getByRole('button', {name: 'Schedule for 412 people'}));

  expect(screen.getAllByRole('alert')).toHaveLength(3);
  expect(screen.getByText(/Pick a time at least 5 minutes from now/)).toBeOnTheScreen();
  expect(screen.getByText(/\{nickname\} isn’t a merge tag/)).toBeOnTheScreen();
  expect(backend.getCommandInputs('scheduleCampaign')).toEqual([]);
});

it('deletes a draft without saving it again', async () => {
  const {backend, user, isScreenClosed} = await renderEditor(buildCampaignDraft());
  await enterMessage('Hello', 0);

  await user.press(screen.getByRole('button', {name: 'Delete draft'}));
  await user.press(screen.getByRole('button', {name: 'Delete'}));
  await advanceTime(SECOND_MS);

  expect(backend.listDocuments('campaigns')).toEqual([]);
  expect(isScreenClosed()).toBe(true);
});

describe('a test message', () => {
  async function sendTestMessage(phone: string) {
    const result = await renderEditor(buildCampaignDraft({body: 'Hi {first_name}'}));
    await advanceTime(SECOND_MS);
    await result.user.press(screen.getByRole('button', {name: 'Send me a test'}));
    fireEvent.changeText(screen.getByLabelText('Your mobile number'), phone);
    await result.user.press(screen.getByRole('button', {name: 'Send test'}));
    return result;
  }

  it('has the previewed body and the campaign’s sender', async () => {
    const {backend} = await sendTestMessage('+49 171 3920012');

    expect(backend.getCommandInputs('sendMessage')).toMatchObject([
      {phone: '+491713920012', numberId: 'london', body: 'Hi Ana'},
    ]);
  });

  it('is confirmed with its destination', async () => {
    await sendTestMessage('+49 171 3920012');

    expect(await screen.findByText('Test sent to +49 171 3920012')).toBeOnTheScreen();
  });

  it('is not sent to an invalid number', async () => {
    const {backend} = await sendTestMessage('123');

    expect(screen.getByRole('alert')).toHaveTextContent(/number/);
    expect(backend.getCommandInputs('sendMessage')).toEqual([]);
  });

  it('shows the reason for a failure', async () => {
    await sendTestMessage(UNREACHABLE_PHONE);

    expect(screen.getByText('The test wasn’t sent. Phone unreachable.')).toBeOnTheScreen();
  });
});
