import {noop} from 'es-toolkit';

import type {DocumentFields, SnapshotObserver} from '@core/backend';

import {POLL_INTERVAL_MS, pollMissingDocuments} from './pollMissingDocuments';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Subscribes to a stored document that the listener reports as missing. */
function subscribeToHiddenDocument() {
  const receivedData: unknown[] = [];
  const readDocument = jest.fn().mockResolvedValue({count: 1});
  let listener: SnapshotObserver<DocumentFields | null>;
  const subscribeToDocument = pollMissingDocuments((_path, observer) => {
    listener = observer;
    return noop;
  }, readDocument);
  const unsubscribe = subscribeToDocument('counters/today', {
    onSnapshot: ({data}) => receivedData.push(data),
    onError: noop,
  });
  const emitData = (data: DocumentFields | null) => listener.onSnapshot({data, isFromCache: false});
  emitData(null);
  return {receivedData, readDocument, emitData, unsubscribe};
}

it('delivers a document that the listener missed, once', async () => {
  const {receivedData} = subscribeToHiddenDocument();

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(receivedData).toEqual([null, {count: 1}]);
});

it('stops polling once the listener has the document', async () => {
  const {readDocument, emitData} = subscribeToHiddenDocument();

  emitData({count: 2});
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(readDocument).not.toHaveBeenCalled();
});

it('discards a poll that a snapshot has overtaken', async () => {
  const {receivedData, emitData} = subscribeToHiddenDocument();
  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  emitData({count: 2});
  await jest.advanceTimersByTimeAsync(0);

  expect(receivedData).toEqual([null, {count: 2}]);
});

it('delivers a deletion that follows a polled document', async () => {
  const {receivedData, emitData} = subscribeToHiddenDocument();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  emitData({count: 2});
  emitData(null);

  expect(receivedData.at(-1)).toBeNull();
});

it('leaves no timer after unsubscribe', () => {
  const {unsubscribe} = subscribeToHiddenDocument();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
