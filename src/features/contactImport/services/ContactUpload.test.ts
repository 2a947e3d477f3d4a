import {noop, range} from 'es-toolkit';

import {sanitizeContactRow, type ContactRow} from '@domain';

import {ContactUpload} from './ContactUpload';

function createUpload() {
  const contacts = range(1600).map(index => sanitizeContactRow({phone: `+${index}`}));
  const sendChunk = jest.fn(async (rows: ContactRow[]) => ({
    addedCount: rows.length,
    updatedCount: 0,
    unchangedCount: 0,
  }));
  const upload = new ContactUpload(contacts, sendChunk);
  const sendChunks = ({signal} = new AbortController()) =>
    upload.sendPendingChunks({signal, onProgress: noop});
  return {sendChunk, sendChunks};
}

it('sends only the unconfirmed chunks after a failure', async () => {
  const {sendChunk, sendChunks} = createUpload();
  sendChunk.mockRejectedValueOnce(new Error('offline'));
  await expect(sendChunks()).rejects.toThrow('offline');

  expect(await sendChunks()).toMatchObject({addedCount: 1600});
});

it('starts no request after an abort', async () => {
  const {sendChunk, sendChunks} = createUpload();
  const controller = new AbortController();
  const counts = sendChunks(controller);

  controller.abort();

  expect(await counts).toBeNull();
  expect(sendChunk).toHaveBeenCalledTimes(2);
});
