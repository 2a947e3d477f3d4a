import {act, screen} from '@testing-library/react-native';

import {renderWithUi} from '@dev/testing/renderWithUi';
import {ClockOffsetContext} from '@shared/hooks';

import {Countdown, ElapsedTime} from './Timers';

beforeEach(() => jest.useFakeTimers({now: 0}));

it('counts elapsed time on the server clock', () => {
  renderWithUi(
    <ClockOffsetContext value={60_000}>
      <ElapsedTime since={0} />
    </ClockOffsetContext>,
  );

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

it('stops a countdown at zero', () => {
  renderWithUi(<Countdown until={2000} />);

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText('0:00')).toBeOnTheScreen();
});
