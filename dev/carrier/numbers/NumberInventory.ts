import type {AvailableNumber, TelephonyParams, TelephonyResult} from '@domain';
import {TelephonyError} from '@functions/telephony';

import {BLOCK_SUFFIXES, describeBlock, getBlockPrefix, listBlocks} from './numberCatalog';
import {NUMBER_ACTIVATION_MS, NUMBER_SEARCH_LIMIT} from '../carrier.config';
import type {Network} from '../simulation/Network';

export class NumberInventory {
  readonly ownedNumbers = new Set<string>();

  constructor(private readonly network: Network) {}

  async searchNumbers(params: TelephonyParams<'searchNumbers'>): Promise<AvailableNumber[]> {
    const {country, areaCode, capabilities} = params;
    const blocks = await Promise.all(
      listBlocks(country, areaCode).map(async prefix => ({
        prefix,
        details: await describeBlock(prefix),
      })),
    );
    return BLOCK_SUFFIXES.flatMap(suffix =>
      blocks.flatMap(({prefix, details}) => (details ? {...details, e164: prefix + suffix} : [])),
    )
      .filter(number => number.country === country && !this.ownedNumbers.has(number.e164))
      .filter(number => number.capabilities.sms || !capabilities.sms)
      .slice(0, NUMBER_SEARCH_LIMIT);
  }

  async purchaseNumber(
    params: TelephonyParams<'purchaseNumber'>,
  ): Promise<TelephonyResult<'purchaseNumber'>> {
    const {e164} = params;
    const details = /^\+\d+$/.test(e164) ? await describeBlock(getBlockPrefix(e164)) : null;
    const {purchaseOutcome} = this.network.getBehavior(e164);
    if (!details || this.ownedNumbers.has(e164) || purchaseOutcome === 'refused') {
      throw new TelephonyError('refused', `Number ${e164} is not available`);
    }
    this.ownedNumbers.add(e164);
    const number = {...details, e164};
    if (purchaseOutcome === 'active') {
      return {state: 'active', number};
    }
    this.network.scheduler.scheduleTask(NUMBER_ACTIVATION_MS, () =>
      this.settlePurchase(params, purchaseOutcome === 'failed' ? 'failed' : 'active'),
    );
    return {state: 'pending', number};
  }

  releaseNumber({e164}: TelephonyParams<'releaseNumber'>): void {
    if (!this.ownedNumbers.delete(e164)) {
      throw new TelephonyError('notFound', `Number ${e164} is not owned`);
    }
  }

  private settlePurchase(params: TelephonyParams<'purchaseNumber'>, state: 'active' | 'failed') {
    if (!this.ownedNumbers.has(params.e164)) {
      return;
    }
    if (state === 'failed') {
      this.ownedNumbers.delete(params.e164);
    }
    this.network.emitEvent({type: 'number.status', ...params, state});
  }
}
