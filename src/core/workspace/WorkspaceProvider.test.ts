import {useAccessibleScreens, type AppFeature} from '@core/registry';
import {useSession} from '@core/session';
import {applyChange, renderAppHook} from '@dev/testing/app';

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
