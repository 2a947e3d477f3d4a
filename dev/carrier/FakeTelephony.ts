import type {EpochMs, TelephonyCommandName, TelephonyEvent} from '@domain';
import {BaseTelephony, parseSignedWebhook, type WebhookRequest} from '@functions/telephony';

import {DEV_CARRIER_CREDENTIALS} from '../devConfig';
import type {CarrierControl} from './control/CarrierControl';
import {createCarrierControl} from './control/createCarrierControl';
import {CommandExecutor} from './simulation/CommandExecutor';
import {createCommandHandlers} from './simulation/createCommandHandlers';
import {
  createSimulation,
  type Simulation,
  type SimulationOptions,
} from './simulation/createSimulation';

export interface FakeTelephonyOptions extends SimulationOptions {
  webhookSecret?: string;
}

/** An in-memory carrier on an injected clock. It opens no socket and starts no timer. */
export class FakeTelephony extends BaseTelephony {
  readonly control: CarrierControl;
  /** The internal state, for the HTTP and media servers. Tests use control. */
  readonly simulation: Simulation;
  private readonly executor: CommandExecutor;
  private readonly webhookSecret: string;

  constructor(options: FakeTelephonyOptions) {
    super();
    this.webhookSecret = options.webhookSecret ?? DEV_CARRIER_CREDENTIALS.webhookSecret;
    this.simulation = createSimulation(options);
    const handlers = createCommandHandlers(this.simulation);
    this.executor = new CommandExecutor(this.simulation.network, handlers);
    this.control = createCarrierControl(this.simulation, this.executor.records);
  }

  executeCommand(name: TelephonyCommandName, params: unknown): Promise<unknown> {
    return this.executor.executeCommand(name, params);
  }

  parseWebhook(request: WebhookRequest): TelephonyEvent[] {
    const now = this.simulation.network.scheduler.getTime();
    return parseSignedWebhook(request, this.webhookSecret, now);
  }

  /** Runs whatever is due on the clock, then removes and returns the undelivered events. */
  takePendingEvents(): TelephonyEvent[] {
    return this.simulation.network.takePendingEvents();
  }

  getNextDeadline(): EpochMs | null {
    return this.simulation.network.scheduler.getNextDeadline();
  }
}
