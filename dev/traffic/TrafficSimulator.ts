import {setMaxListeners} from 'node:events';

import {delay, noop} from 'es-toolkit';

import type {EpochMs} from '@domain';

import {runSimulatedAgent} from './runSimulatedAgent';
import {runSimulatedCustomers} from './runSimulatedCustomers';
import {MAX_RUN_DURATION_MS} from './traffic.config';
import type {TrafficContext, TrafficOptions} from './TrafficContext';
import {GENERATED_CONTACT_PHONES} from '../seed/northwind/contacts';
import {SIMULATED_MEMBERS} from '../seed/northwind/members';
import {Random} from '../seed/Random';

export interface TrafficStatus {
  state: 'stopped' | 'running' | 'stopping';
  /** Calls started in the latest run. */
  callCount: number;
  stopsAt: EpochMs | null;
}

interface TrafficRun {
  controller: AbortController;
  completion: Promise<void>;
  stopsAt: EpochMs;
}

/** The carrier and command error codes that follow a hang-up by the other party. */
const ENDED_CALL_ERROR_CODES = ['notFound', 'offerExpired', 'callNotActive'];

function isEndedCallError(error: unknown): boolean {
  return ENDED_CALL_ERROR_CODES.includes((error as {code?: string}).code ?? '');
}

/** Runs Northwind's simulated agents and customers, for at most MAX_RUN_DURATION_MS per start. */
export class TrafficSimulator {
  private currentRun: TrafficRun | null = null;
  private callCount = 0;
  private readonly random = new Random(7);

  constructor(private readonly options: TrafficOptions) {}

  getStatus(): TrafficStatus {
    const {currentRun, callCount} = this;
    if (!currentRun) {
      return {state: 'stopped', callCount, stopsAt: null};
    }
    const state = currentRun.controller.signal.aborted ? 'stopping' : 'running';
    return {state, callCount, stopsAt: currentRun.stopsAt};
  }

  /** Has no effect until the previous run has stopped. */
  start(): void {
    if (this.currentRun) {
      return;
    }
    this.callCount = 0;
    const controller = new AbortController();
    const stopTimer = setTimeout(() => controller.abort(), MAX_RUN_DURATION_MS);
    this.currentRun = {
      controller,
      stopsAt: this.options.dependencies.clock.now() + MAX_RUN_DURATION_MS,
      completion: this.runParticipants(controller.signal).finally(() => {
        clearTimeout(stopTimer);
        this.currentRun = null;
      }),
    };
  }

  /** Resolves once every simulated call has ended and every simulated agent has gone offline. */
  async stop(): Promise<void> {
    this.currentRun?.controller.abort();
    await this.currentRun?.completion;
  }

  private async runParticipants(signal: AbortSignal): Promise<void> {
    // Each sleeping agent and customer holds one abort listener.
    setMaxListeners(Infinity, signal);
    const context: TrafficContext = {
      ...this.options,
      signal,
      random: this.random,
      customerPhones: GENERATED_CONTACT_PHONES,
      sleep: durationMs => delay(durationMs, {signal}).catch(noop),
      reportError: error => {
        if (!isEndedCallError(error)) {
          this.options.dependencies.logger.warn('Simulated traffic step failed', error);
        }
      },
    };
    const tasks = [
      ...SIMULATED_MEMBERS.map(({id}) => runSimulatedAgent(context, id)),
      runSimulatedCustomers(context, () => this.callCount++),
    ];
    await Promise.all(tasks.map(task => task.catch(context.reportError)));
  }
}
