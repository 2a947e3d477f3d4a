import {buildQueue} from '@dev/builders/workspace';
import {renderAppHook} from '@dev/testing/app';

import {useCount} from './useCount';

const documents = {
  queues: [buildQueue({id: 'a', priority: 5}), buildQueue({id: 'b', priority: 1})],
};

function usePriorityQueueCount() {
  return useCount('queues', {where: [['priority', '>', 3]]});
}

it('counts the matching documents', async () => {
  const {result} = await renderAppHook(usePriorityQueueCount, {documents});

  expect(result.current.data).toBe(1);
});

it('repeats a failed request when the network returns', async () => {
  const {result, setOnline, restartApp} = await renderAppHook(usePriorityQueueCount, {documents});
  await setOnline(false);
  await restartApp();
  expect(result.current.error?.code).toBe('offline');

  await setOnline(true);

  expect(result.current).toMatchObject({data: 1, error: null});
});
