import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '@dev/testing/app';

import {TestSendForm} from './TestSendForm';

it('sends the previewed text to the entered number and confirms it', async () => {
  const onSent = jest.fn();
  const {backend, user} = await renderScreen(
    () => <TestSendForm body="Hello Ana" numberId="london" onSent={onSent} />,
    {member: {role: 'admin'}, commands: {sendMessage: () => ({state: 'sent', reason: null})}},
  );
  fireEvent.changeText(screen.getByLabelText('Your mobile number'), '+49 171 3920012');

  await user.press(screen.getByRole('button', {name: 'Send test'}));

  expect(backend.getCommandInputs('sendMessage')).toMatchObject([
    {phone: '+491713920012', numberId: 'london', body: 'Hello Ana'},
  ]);
  expect(await screen.findByText(/^Test sent to/)).toBeOnTheScreen();
  expect(onSent).toHaveBeenCalledTimes(1);
});
