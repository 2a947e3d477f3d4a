import {useState} from 'react';

import {buildQueue} from '@dev/builders/workspace';
import {applyChange, renderAppHook} from '@dev/testing/app';

import {usePagedCollection} from './usePagedCollection';

const documents = {queues: ['a', 'b', 'c'].map(id => buildQueue({id}))};

function usePagedQueues() {
  const [direction, setDirection] = useState<'asc' | 'desc'>('asc');
  const page = usePagedCollection('queues', {orderBy: [['id', direction]]}, 2);
  return {...page, ids: page.data?.map(({id}) => id), setDirection};
}

it('starts with one page', async () => {
  const {result} = await renderAppHook(usePagedQueues, {documents});

  expect(result.current).toMatchObject({ids: ['a', 'b'], hasMore: true});
});

it('appends the remaining documents on loadMore', async () => {
  const {result} = await renderAppHook(usePagedQueues, {documents});

  await applyChange(result.current.loadMore);

  expect(result.current).toMatchObject({ids: ['a', 'b', 'c'], hasMore: false});
});

it('keeps the loaded page if the next one is unreachable', async () => {
  const {result, setOnline} = await renderAppHook(usePagedQueues, {documents});
  await setOnline(false);

  await applyChange(result.current.loadMore);

  expect(result.current.ids).toEqual(['a', 'b']);
});

it('returns to one page when the query changes', async () => {
  const {result} = await renderAppHook(usePagedQueues, {documents});
  await applyChange(result.current.loadMore);

  await applyChange(() => result.current.setDirection('desc'));

  expect(result.current.ids).toEqual(['c', 'b']);
});
