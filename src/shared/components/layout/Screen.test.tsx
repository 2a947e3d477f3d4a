import {BackHandler, Platform} from 'react-native';

import {renderWithUi} from '@dev/testing/renderWithUi';

import {Screen} from './Screen';

afterEach(() => jest.restoreAllMocks());

it('handles Android back with onBack', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderWithUi(<Screen title="Sign in" layout="fixed" onBack={onBack} />);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});
