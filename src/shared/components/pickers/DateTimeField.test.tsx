import {fireEvent, screen} from '@testing-library/react-native';

import {fakeNativeComponents} from '@dev/testing/app/fakes/fakeNativeComponents';
import {renderWithUi} from '@dev/testing/renderWithUi';

import {DateTimeField} from './DateTimeField';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-12T09:00Z')}));

function pickDate(date: string) {
  const onChange = jest.fn();
  renderWithUi(
    <DateTimeField mode="datetime" label="Send at" value="2027-01-13T10:00" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Send at, Wed 13 Jan, 10:00'}));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(date));
  return onChange;
}

it('joins the picked date and time without applying a time zone', () => {
  const onChange = pickDate('2027-03-14');

  fireEvent(screen.getByTestId('time-picker'), 'confirm', new Date('1970-01-01T02:30Z'));

  expect(onChange.mock.calls).toEqual([['2027-03-14T02:30']]);
});

it('keeps the value when the time step is cancelled', () => {
  const onChange = pickDate('2027-03-14');

  fireEvent(screen.getByTestId('time-picker'), 'cancel');

  expect(onChange).not.toHaveBeenCalled();
});

it('opens an empty field at the current time in its time zone', () => {
  renderWithUi(
    <DateTimeField
      mode="datetime"
      label="Send at"
      timezone="Asia/Kathmandu"
      value={null}
      onChange={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('button', {name: /^Send at/}));

  const picker = screen.UNSAFE_getByType(fakeNativeComponents.DateTimePicker);
  expect(picker.props.value).toEqual(new Date('2027-01-12T14:45Z'));
});

it('shows the year of a date in another year', () => {
  renderWithUi(
    <DateTimeField mode="datetime" label="Send at" value="2029-01-13T10:00" onChange={jest.fn()} />,
  );

  expect(screen.getByText('13 Jan 2029, 10:00')).toBeOnTheScreen();
});
