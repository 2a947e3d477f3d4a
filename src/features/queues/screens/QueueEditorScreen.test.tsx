import {screen} from '@testing-library/react-native';

import {buildQueue} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';

import {QueueEditorScreen} from './QueueEditorScreen';

function renderEditor(queueId?: string) {
  return renderScreen(QueueEditorScreen, {
    params: {queueId},
    member: {role: 'admin'},
    documents: {queues: [buildQueue({memberIds: ['maya']})]},
    commands: {updateQueue: () => undefined},
  });
}

it('sends only the changed settings', async () => {
  const {user, backend} = await renderEditor('support');

  await user.press(screen.getByRole('button', {name: 'Decrease Maximum wait'}));
  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(backend.getCommandInputs('updateQueue')).toEqual([
    {queueId: 'support', changes: {maxWaitSeconds: 90}, addedMemberIds: [], removedMemberIds: []},
  ]);
});

it('warns when no member has a required skill', async () => {
  const {user} = await renderEditor('support');

  await user.paste(screen.getByLabelText('Required skills'), 'German');

  expect(screen.getByRole('alert', {name: /No member has the skills/})).toBeOnTheScreen();
});

it('shows a duplicate name beside its field', async () => {
  const {user} = await renderEditor();

  await user.paste(screen.getByLabelText('Name'), 'support');
  await user.press(screen.getByRole('button', {name: 'Create queue'}));

  expect(
    screen.getByRole('alert', {name: 'Another queue already has this name.'}),
  ).toBeOnTheScreen();
});
