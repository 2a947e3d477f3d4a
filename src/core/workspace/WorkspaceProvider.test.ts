import {useAccessibleScreens, type AppFeature} from '@core/registry';
import {useSession} from '@core/session';
import {applyChange, renderAppHook} from '@dev/testing/app';

import {useWorkspace} from './hooks';

const adminFeature: AppFeature = {screens: {Numbers: {component: () => null, access: 'admin'}}};

function useAccessibleRouteNames() {
  return useAccessibleScreens(useSession().role).map(({name}) => name);
}

it('removes admin screens on a demotion, before the claims are renewed', async () => {
  const {result, backend} = await renderAppHook(useAccessibleRouteNames, {
    member: {role: 'admin'},
    features: [adminFeature],
  });
  backend.failCommand('selectWorkspace', 'timeout');

  await applyChange(() => backend.updateDocument('users', 'maya', {role: 'supervisor'}));

  expect(result.current).toEqual([]);
});

it('adds admin screens on a promotion, once the claims are renewed', async () => {
  const {result, backend} = await renderAppHook(useAccessibleRouteNames, {
    features: [adminFeature],
    commands: {selectWorkspace: ({workspaceId}) => ({workspaceId, role: 'admin'})},
  });

  await applyChange(() => backend.updateDocument('users', 'maya', {role: 'admin'}));

  expect(result.current).toEqual(['Numbers']);
});

it("does not render a consumer of the workspace again when the user's status changes", async () => {
  const useObservedWorkspace = jest.fn(useWorkspace);
  const {backend} = await renderAppHook(useObservedWorkspace);
  useObservedWorkspace.mockClear();

  await applyChange(() => backend.updateDocument('users', 'maya', {status: 'away'}));

  expect(useObservedWorkspace).not.toHaveBeenCalled();
});
