import {noop} from 'es-toolkit';

import {ClientError} from '@core/errors';
import {InMemoryDatabase} from '@dev/testing/app/InMemoryDatabase';

import {listenWithRetry} from './listenWithRetry';

it('does not restore a refused document from the cache', () => {
  const database = new InMemoryDatabase();
  const onChange = jest.fn();
  database.setReadError('calls', new ClientError('permissionDenied', 'Not in participantIds'));
  const listener = listenWithRetry(database, {path: 'calls/declined', query: null}, onChange);
  database.subscribeToDocument = (_path, observer) => {
    observer.onSnapshot({data: {state: 'ringing'}, isFromCache: true});
    return noop;
  };

  listener.retryIfFailed();
  listener.stopListening();

  expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({data: undefined}));
});
