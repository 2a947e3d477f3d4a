import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderWithUi} from '@dev/testing/renderWithUi';

import {ActionMenu} from './ActionMenu';
import {Sheet} from './Sheet';
import {CountryPicker} from '../pickers/CountryPicker';

beforeEach(() => jest.useFakeTimers());

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

it.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('with unsaved changes, "%s" closes the sheet %s times', async (answer, expectedCount) => {
  const onClose = jest.fn();
  renderWithUi(<Sheet isOpen hasUnsavedChanges title="Note" onClose={onClose} />);

  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

it('runs a menu action only after the sheet has closed', async () => {
  const onPress = jest.fn();
  const props = {title: 'Call', onClose: jest.fn(), actions: [{label: 'Share', onPress}]};
  renderWithUi(<ActionMenu {...props} isOpen />);

  await pressButton('Share');
  screen.rerender(<ActionMenu {...props} isOpen={false} />);
  expect(onPress).not.toHaveBeenCalled();
  act(() => jest.runOnlyPendingTimers());

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('selects an option found by search', async () => {
  const onChange = jest.fn();
  renderWithUi(<CountryPicker label="Country" value={null} onChange={onChange} />);

  await pressButton('Country, Choose');
  fireEvent.changeText(screen.getByRole('searchbox'), 'germ');
  fireEvent.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith('DE');
});
