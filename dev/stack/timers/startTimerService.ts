import {retry} from 'es-toolkit';
import express from 'express';

import {MINUTE_MS, SECOND_MS} from '@domain';
import {TIMER_FUNCTION_NAMES} from '@functions/server';

import {TimerClient} from './TimerClient';
import {TimerQueue, type ScheduledTimer} from './TimerQueue';
import {getFunctionUrl, LOOPBACK_HOST} from '../../devConfig';
import type {DevService} from '../DevService';
import {postJson} from '../postJson';
import {startHttpServer} from '../startHttpServer';

const DISPATCH_RETRY_OPTIONS = {retries: 4, delay: SECOND_MS};

/**
 * Replaces Cloud Tasks and Cloud Scheduler: the emulator ignores task delays and never fires
 * scheduled functions.
 */
export const startTimerService: DevService = async ({config, dependencies: {logger}}) => {
  async function dispatchTimer({timer, clockOffsetMs}: ScheduledTimer): Promise<void> {
    const functionUrl = getFunctionUrl(config, TIMER_FUNCTION_NAMES[timer.workload]);
    await retry(
      () => postJson(`${functionUrl}?clockOffsetMs=${clockOffsetMs}`, {data: timer}),
      DISPATCH_RETRY_OPTIONS,
    );
  }

  const queue = new TimerQueue(dispatchTimer, error => logger.error('Timer failed', error));
  const app = express()
    .use(express.json())
    .post('/schedule', (request, response) => {
      queue.scheduleTimer(request.body);
      response.sendStatus(204);
    })
    .post('/list', (request, response) => response.json(queue.listTimers(request.body)))
    .post('/fast-forward', async (request, response) =>
      response.json(await queue.fastForwardTimers(request.body)),
    );
  const server = await startHttpServer(app, config.ports.timers, LOOPBACK_HOST);

  const client = new TimerClient(config);
  const reconcileInterval = setInterval(
    () => client.reconcileState().catch(error => logger.error('reconcileState failed', error)),
    MINUTE_MS,
  );

  return {
    stop() {
      clearInterval(reconcileInterval);
      queue.cancelTimers();
      return server.stop();
    },
  };
};
