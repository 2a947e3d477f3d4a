import {screen} from '@testing-library/react-native';

import {applyChange, renderAppHook} from '@dev/testing/app';

import {messagesFeature} from '..';
import {useOutboxDelivery} from './useOutbox';

async function renderWithPendingLoad() {
  let rejectQuery: (error: Error) => void;
  const query = new Promise<never>((_resolve, reject) => {
    rejectQuery = reject;
  });
  const {backend} = await renderAppHook(useOutboxDelivery, {
    features: [messagesFeature],
    prepare: ({services}) => {
      jest.spyOn(services.cache, 'queryRows').mockReturnValueOnce(query);
    },
  });
  return {backend, failLoad: () => applyChange(() => rejectQuery(new Error('no such table')))};
}

it('reports a failure to load the outbox', async () => {
  const {failLoad} = await renderWithPendingLoad();

  await failLoad();

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
});

it('reports no load failure after a sign-out', async () => {
  const {backend, failLoad} = await renderWithPendingLoad();
  await applyChange(() => backend.auth.signOut());

  await failLoad();

  expect(screen.queryByRole('alert')).toBeNull();
});
