import type {TelephonyCommandName, TelephonyEvent} from '@domain';

import {createRandom} from './createRandom';
import {MAX_REORDER_DELAY_MS} from '../carrier.config';
import type {CommandFault, FaultRates} from '../control/types';

/** Decides which commands fail and how each event is delivered. */
export class FaultInjector {
  private rates: FaultRates = {};
  private drawRandom = createRandom(0);
  private readonly commandFaults: Required<CommandFault>[] = [];
  private readonly eventTypesToDrop: TelephonyEvent['type'][] = [];

  setRates(rates: FaultRates): void {
    this.rates = rates;
    this.drawRandom = createRandom(rates.seed ?? 0);
  }

  failNextCommand({name, code, count = 1, skipCount = 0}: CommandFault): void {
    this.commandFaults.push({name, code, count, skipCount});
  }

  dropNextEvent(type: TelephonyEvent['type']): void {
    this.eventTypesToDrop.push(type);
  }

  drawCommandFault(name: TelephonyCommandName): CommandFault['code'] | null {
    const fault = this.commandFaults.find(entry => entry.name === name && entry.count > 0);
    if (fault && fault.skipCount > 0) {
      fault.skipCount -= 1;
    } else if (fault) {
      fault.count -= 1;
      return fault.code;
    }
    if (this.drawBoolean(this.rates.rateLimitRate)) {
      return 'rateLimited';
    }
    if (this.drawBoolean(this.rates.unavailableRate)) {
      return 'unavailable';
    }
    return this.drawBoolean(this.rates.lostResponseRate) ? 'unconfirmed' : null;
  }

  /** Returns one delay per delivery: none for a dropped event, two for a duplicated one. */
  drawDeliveryDelaysMs(type: TelephonyEvent['type']): number[] {
    const dropIndex = this.eventTypesToDrop.indexOf(type);
    if (dropIndex >= 0) {
      this.eventTypesToDrop.splice(dropIndex, 1);
      return [];
    }
    if (this.drawBoolean(this.rates.dropRate)) {
      return [];
    }
    const deliveryCount = this.drawBoolean(this.rates.duplicateRate) ? 2 : 1;
    return Array.from({length: deliveryCount}, () =>
      this.drawBoolean(this.rates.reorderRate)
        ? Math.ceil(this.drawRandom() * MAX_REORDER_DELAY_MS)
        : 0,
    );
  }

  private drawBoolean(probability = 0): boolean {
    return probability > 0 && this.drawRandom() < probability;
  }
}
