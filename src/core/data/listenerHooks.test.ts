import {buildQueue} from '@dev/builders/workspace';
import {advanceTime, applyChange, renderAppHook, type AppFixture} from '@dev/testing/app';

import {useConnectionStatus} from './connectionHooks';
import {useCollection, useDocument} from './listenerHooks';

const documents = {queues: [buildQueue({id: 'support'})]};

function useQueueListener() {
  return {...useCollection('queues'), connectionStatus: useConnectionStatus()};
}

function failQueueReads({backend}: AppFixture) {
  backend.failReads('queues', 'unknown');
}

describe('useCollection', () => {
  it('delivers a later server write', async () => {
    const {result, backend} = await renderAppHook(useQueueListener, {documents});

    await applyChange(() => backend.updateDocument('queues', 'support', {name: 'Care'}));

    expect(result.current.data).toMatchObject([{name: 'Care'}]);
  });

  it('is neither loading nor failed while skipped', async () => {
    const {result} = await renderAppHook(() => useCollection('queues', null), {documents});

    expect(result.current).toMatchObject({data: undefined, error: null, isLoading: false});
  });

  it('reports offline instead of an empty cache snapshot', async () => {
    const {result, setOnline, restartApp} = await renderAppHook(useQueueListener, {documents});

    await setOnline(false);
    await restartApp();

    expect(result.current).toMatchObject({data: undefined, error: {code: 'offline'}});
  });

  it('keeps loaded data while offline', async () => {
    const {result, setOnline} = await renderAppHook(useQueueListener, {documents});

    await setOnline(false);

    expect(result.current).toMatchObject({data: [{id: 'support'}], error: null, isFromCache: true});
  });

  it('reports reconnecting after 2 s of cache snapshots', async () => {
    const {result, backend} = await renderAppHook(useQueueListener);

    await applyChange(() => backend.database.setConnected(false));
    await advanceTime(1999);
    expect(result.current.connectionStatus).toBe('connected');

    await advanceTime(1);
    expect(result.current.connectionStatus).toBe('reconnecting');
  });

  it('doubles the delay between retries of a failed listener', async () => {
    const {result, backend} = await renderAppHook(useQueueListener, {prepare: failQueueReads});
    await advanceTime(1000);
    backend.failReads('queues', null);

    await advanceTime(1999);
    expect(result.current.connectionStatus).toBe('reconnecting');

    await advanceTime(1);
    expect(result.current).toMatchObject({data: [], error: null, connectionStatus: 'connected'});
  });

  it('resubscribes at once on retry', async () => {
    const {result, backend} = await renderAppHook(useQueueListener, {prepare: failQueueReads});
    backend.failReads('queues', null);

    await applyChange(result.current.retry);

    expect(result.current).toMatchObject({data: [], error: null});
  });

  it('drops its data when access is refused', async () => {
    const {result, backend} = await renderAppHook(useQueueListener, {documents});

    await applyChange(() => backend.failReads('queues', 'permissionDenied'));

    expect(result.current).toMatchObject({data: undefined, error: {code: 'permissionDenied'}});
  });
});

describe('useDocument', () => {
  it('returns null data for a missing document', async () => {
    const {result} = await renderAppHook(() => useDocument('queues', 'missing'));

    expect(result.current).toMatchObject({data: null, isLoading: false});
  });
});
