import type {Backend, SnapshotObserver} from '@core/backend';
import {ClientError} from '@core/errors';

import type {StalledReads} from './stalledReadsProtocol';

function hasPathSegment(path: string, segmentIndex: number, names: string[]): boolean {
  return names.includes(path.split('/').at(segmentIndex)!);
}

/** Returns backend with the listed reads stalled, to show a screen's loading and error states. */
export function stallReads(
  backend: Backend,
  {queries = [], documents = [], commands = []}: StalledReads,
): Backend {
  const {database} = backend;
  const failure = new Promise<never>((_resolve, reject) => {
    window.failStalledReads = () => reject(new ClientError('unknown', 'The stalled read failed'));
  });

  function subscribeToFailure({onError}: Pick<SnapshotObserver<unknown>, 'onError'>) {
    let isSubscribed = true;
    failure.catch(error => isSubscribed && onError(error));
    return () => {
      isSubscribed = false;
    };
  }

  return {
    auth: backend.auth,
    database: {
      ...database,
      subscribeToQuery: (path, query, observer) =>
        hasPathSegment(path, -1, queries)
          ? subscribeToFailure(observer)
          : database.subscribeToQuery(path, query, observer),
      subscribeToDocument: (path, observer) =>
        hasPathSegment(path, -2, documents)
          ? subscribeToFailure(observer)
          : database.subscribeToDocument(path, observer),
      getDocuments: (path, query) =>
        hasPathSegment(path, -1, queries) ? failure : database.getDocuments(path, query),
      getDocument: path =>
        hasPathSegment(path, -2, documents) ? failure : database.getDocument(path),
    },
    sendCommand: request =>
      commands.some(name => name === request.name) ? failure : backend.sendCommand(request),
  };
}
