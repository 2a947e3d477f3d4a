import {screen, userEvent} from '@testing-library/react-native';
import {delay} from 'es-toolkit';

import {buildRingingCall} from '@dev/builders/calls';
import {buildContact} from '@dev/builders/contacts';
import {advanceTime} from '@dev/testing/app';
import {renderAppWithCall} from '@dev/testing/app/renderAppWithCall';

const SAVE_DURATION_MS = 5000;

async function startSavingContact() {
  const app = await renderAppWithCall(null, buildRingingCall({offer: null}), {
    documents: {contacts: [buildContact()]},
    commands: {updateContact: () => delay(SAVE_DURATION_MS)},
  });
  await userEvent.press(screen.getByRole('tab', {name: 'Calls'}));
  for (const name of ['Contacts', /Lena Weber/, /^Edit/]) {
    await userEvent.press(await screen.findByRole('button', {name}));
  }
  await userEvent.paste(screen.getByLabelText('Company'), 'Acme');
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  return app;
}

it('keeps a call on screen that rings while a form is saving', async () => {
  const {commitCall} = await startSavingContact();
  await commitCall('ringing', buildRingingCall());

  await advanceTime(SAVE_DURATION_MS);

  expect(screen.getByRole('button', {name: 'Answer'})).toBeVisible();
});

it('closes no second screen when the user leaves a form that is saving', async () => {
  const {user} = await startSavingContact();
  await user.press(screen.getByRole('button', {name: 'Close'}));

  await advanceTime(SAVE_DURATION_MS);

  expect(screen.getByRole('button', {name: /^Edit/})).toBeVisible();
});
