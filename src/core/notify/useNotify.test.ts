import {usePreferences} from '@core/preferences';
import {applyChange, renderAppHook} from '@dev/testing/app';

import {useNotificationRouting} from './useNotificationRouting';
import {useNotify, type NotifyRequest} from './useNotify';

const request: NotifyRequest = {
  kind: 'callbacks',
  id: 'callback-1',
  title: 'Callback due',
  body: 'Lena Weber',
  route: {name: 'Tabs', params: {screen: 'Calls'}},
};

function useNotifications() {
  useNotificationRouting();
  const [, updatePreferences] = usePreferences();
  return {notify: useNotify(), updatePreferences};
}

it('opens the route of a pressed notification', async () => {
  const {result, services, openedRoutes} = await renderAppHook(useNotifications);
  result.current.notify(request);

  await applyChange(() => services.notifications.pressNotification('callback-1'));

  expect(openedRoutes).toEqual([{name: 'Tabs', params: {screen: 'Calls'}}]);
});

it('shows no notification of a disabled kind', async () => {
  const {result, services} = await renderAppHook(useNotifications);
  await applyChange(() =>
    result.current.updatePreferences({disabledNotificationKinds: ['callbacks']}),
  );

  result.current.notify(request);

  expect(services.notifications.displayed).toEqual([]);
});
