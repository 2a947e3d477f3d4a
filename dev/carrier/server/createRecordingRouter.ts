import {Router} from 'express';

import {TelephonyError} from '@functions/telephony';

import type {RecordingStore} from '../audio/RecordingStore';
import {encodeWav} from '../audio/wav';

export function createRecordingRouter(recordings: RecordingStore): Router {
  /** A player requests one URL repeatedly while it seeks. */
  let latestDownload: {token: string; file: Promise<Buffer>} | null = null;

  return Router().get('/recordings/:token.wav', async (request, response) => {
    const {token} = request.params;
    const recordingId = recordings.resolveDownloadToken(token);
    if (recordingId === null) {
      throw new TelephonyError('notFound', 'The recording URL is unknown or has expired');
    }
    if (latestDownload?.token !== token) {
      latestDownload = {token, file: recordings.renderRecording(recordingId).then(encodeWav)};
    }
    const file = await latestDownload.file;

    response.type('audio/wav').set('accept-ranges', 'bytes');
    const ranges = request.range(file.length);
    if (ranges === -1) {
      response.status(416).set('content-range', `bytes */${file.length}`).end();
    } else if (Array.isArray(ranges) && ranges[0]) {
      const {start, end} = ranges[0];
      response.status(206).set('content-range', `bytes ${start}-${end}/${file.length}`);
      response.send(file.subarray(start, end + 1));
    } else {
      response.send(file);
    }
  });
}
