import {act, fireEvent, screen} from '@testing-library/react-native';
import ActionSheet from 'react-native-actions-sheet';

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

it('asks before a swipe discards changes made after the sheet opened', async () => {
  const props = {isOpen: true, title: 'Note', onClose: jest.fn()};
  renderWithUi(<Sheet {...props} />);
  // The swipe gesture calls the handler of the first render.
  const {onRequestClose} = screen.UNSAFE_getByType(ActionSheet).props;
  screen.rerender(<Sheet {...props} hasUnsavedChanges />);

  await act(async () => onRequestClose());

  expect(screen.getByRole('button', {name: 'Discard'})).toBeOnTheScreen();
  expect(props.onClose).not.toHaveBeenCalled();
});

it('hides a nested sheet before its parent', () => {
  const props = {
    title: 'Parent',
    onClose: jest.fn(),
    children: <Sheet isOpen title="Nested" onClose={jest.fn()} />,
  };
  renderWithUi(<Sheet {...props} isOpen />);

  screen.rerender(<Sheet {...props} isOpen={false} />);
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Nested')).toBeNull();
  expect(screen.getByText('Parent')).toBeOnTheScreen();
  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Parent')).toBeNull();
});

it('unmounts its modal before it calls onClosed', () => {
  const onClosed = jest.fn(() => screen.queryByText('Export'));
  const props = {title: 'Export', onClose: jest.fn(), onClosed};
  renderWithUi(<Sheet {...props} isOpen />);

  screen.rerender(<Sheet {...props} isOpen={false} />);
  act(() => jest.runOnlyPendingTimers());

  expect(onClosed).toHaveReturnedWith(null);
});

it('selects an option found by search', async () => {
  const onChange = jest.fn();
  renderWithUi(<CountryPicker label="Country" value={null} onChange={onChange} />);

  await pressButton('Country, Choose');
  fireEvent.changeText(screen.getByRole('searchbox'), 'germ');
  fireEvent.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith('DE');
});
