import {range} from 'es-toolkit';

import {useDocument} from '@core/data';
import {applyChange, renderAppHook} from '@dev/testing/app';

import {useDiagnosticsLog} from './useDiagnosticsLog';

it('logs a failed listener without its document id', async () => {
  const {result, backend} = await renderAppHook(() => {
    useDocument('phoneConsents', '+491713920012');
    return useDiagnosticsLog();
  });

  await applyChange(() => backend.failReads('phoneConsents', 'permissionDenied'));

  expect(result.current.entries[0]).toEqual({
    id: expect.any(String),
    at: expect.any(Number),
    type: 'listenerFailed',
    subject: 'phoneConsents',
    errorCode: 'permissionDenied',
  });
});

it('keeps at most 200 entries', async () => {
  const {result, services} = await renderAppHook(useDiagnosticsLog);

  await applyChange(() =>
    range(250).forEach(index => services.connectivity.isOnline.setValue(index % 2 === 1)),
  );

  expect(result.current.entries).toHaveLength(200);
});
